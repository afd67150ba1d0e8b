import { View } from "react-native";
import type { Template } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { collapseWhitespace } from "shared/utils/text-schema";
import { Text } from "./Text";
import { useRowStyles } from "./row-styles";

export function TemplateSummary({ template }: { template: Template }) {
  const { isolateText } = useTranslation();
  const rowStyles = useRowStyles();
  return (
    <View style={rowStyles.fill}>
      <Text weight="medium" numberOfLines={1}>
        {isolateText(template.title)}
      </Text>
      <Text size="sm" emphasis="tertiary" numberOfLines={2}>
        {isolateText(collapseWhitespace(template.body))}
      </Text>
    </View>
  );
}
