import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import type { FaqTopic } from "core/i18n/translations";
import { useTranslation } from "core/i18n/use-translation";
import {
  ANIMATION_DURATION_MS,
  PAGE_GUTTER,
  spacing
} from "core/theme/metrics";
import { useColors } from "core/theme/use-theme";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useRowStyles } from "shared/components/row-styles";

interface FaqRowProps {
  topic: FaqTopic;
  isInitiallyExpanded: boolean;
  /** Receives the row's offset in its scroll view. */
  onLayout?(offset: number): void;
}

export function FaqRow({ topic, isInitiallyExpanded, onLayout }: FaqRowProps) {
  const { t } = useTranslation();
  const rowStyles = useRowStyles();
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View
      style={rowStyles.divider}
      onLayout={(event) => onLayout?.(event.nativeEvent.layout.y)}
    >
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[rowStyles.row, styles.question]}
      >
        <Text weight="medium" style={rowStyles.fill}>
          {t(`faq.topics.${topic}.question`)}
        </Text>
        <Icon
          name={isExpanded ? "collapse" : "expand"}
          color={colors.textTertiary}
        />
      </Touchable>
      {isExpanded && (
        <Animated.View
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          style={styles.answer}
        >
          <Text size="sm" emphasis="tertiary">
            {t(`faq.topics.${topic}.answer`)}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { paddingVertical: spacing.lg + spacing.xxs },
  answer: {
    marginTop: -spacing.md,
    paddingHorizontal: PAGE_GUTTER,
    paddingBottom: spacing.xl
  }
});
