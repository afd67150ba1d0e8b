import { View } from "react-native";
import type { Recipient } from "core/database/schema";
import { useRecipientFormat } from "hooks/use-recipient-format";
import { Text } from "shared/components/Text";
import { useRowStyles } from "shared/components/row-styles";
import { RecipientAvatar } from "./RecipientAvatar";

/** The avatar, name and number of one recipient, as the children of a row. */
export function RecipientSummary({ recipient }: { recipient: Recipient }) {
  const rowStyles = useRowStyles();
  const { formatLabeledNumber, formatName } = useRecipientFormat();
  return (
    <>
      <RecipientAvatar recipient={recipient} />
      <View style={rowStyles.fill}>
        <Text weight="medium" numberOfLines={1}>
          {formatName(recipient)}
        </Text>
        {recipient.contactId !== null && (
          <Text size="sm" emphasis="tertiary">
            {formatLabeledNumber(recipient)}
          </Text>
        )}
      </View>
    </>
  );
}
