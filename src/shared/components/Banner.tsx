import { StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import type { Tone } from "core/theme/colors";
import type { IconName } from "core/theme/icons";
import { getHitSlop, radius, spacing } from "core/theme/metrics";
import { useColors } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const CONTROL_SIZE = 20;
/** A longer message takes the whole width, with the action below it. */
const MAX_INLINE_MESSAGE_LENGTH = 64;
/** The characters that the dismiss button displaces. */
const DISMISS_LENGTH = 12;

export interface Action {
  label: string;
  onPress(): unknown;
}

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: Action;
  onDismiss?(): unknown;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  icon,
  message,
  action,
  onDismiss,
  style
}: BannerProps) {
  const { t } = useTranslation();
  const { fill, border, text } = useColors().tones[tone];
  const maxInlineLength = onDismiss
    ? MAX_INLINE_MESSAGE_LENGTH - DISMISS_LENGTH
    : MAX_INLINE_MESSAGE_LENGTH;
  const isLong = message.length > maxInlineLength;
  return (
    <View
      role="alert"
      style={[
        styles.banner,
        isLong && styles.longBanner,
        { backgroundColor: fill, borderColor: border },
        style
      ]}
    >
      <Icon name={icon} size={18} color={text} />
      <View style={styles.content}>
        <Text
          size="sm"
          color={text}
          style={[styles.message, isLong && styles.longMessage]}
        >
          {message}
        </Text>
        {action && (
          <Touchable
            hitSlop={getHitSlop(CONTROL_SIZE)}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text size="sm" weight="semibold" color={text}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <Touchable
          aria-label={t("common.dismiss")}
          hitSlop={getHitSlop(CONTROL_SIZE)}
          onPress={onDismiss}
          style={styles.dismiss}
        >
          <Icon name="close" size={18} color={text} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + spacing.xxs,
    borderWidth: 1,
    borderRadius: radius.md
  },
  // The action moves below the message when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  longBanner: { alignItems: "flex-start" },
  longMessage: { flexBasis: "100%" },
  action: { maxWidth: "100%" },
  dismiss: { marginStart: spacing.md, padding: 1 }
});
