import { View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import { radius, spacing } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";
import { EmptyState } from "shared/components/EmptyState";
import { IconTile } from "shared/components/IconTile";
import { Text } from "shared/components/Text";
import { NAME_TOKEN } from "store/sends/personalize";

export function LockedTemplates({ onUpgrade }: { onUpgrade(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      image={<SampleTemplate />}
      title={t("templates.lockedTitle")}
      description={t("templates.lockedDescription")}
      action={{
        label: t("common.upgrade"),
        icon: "premium",
        onPress: onUpgrade
      }}
    />
  );
}

function SampleTemplate() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.card, styles.backCard]} />
      <View style={styles.card}>
        <Text weight="semibold">{t("templates.sampleTitle")}</Text>
        <Text size="sm" emphasis="tertiary">
          {t("templates.sampleBody", { token: NAME_TOKEN })}
        </Text>
      </View>
      <View style={styles.lock}>
        <IconTile icon="lock" size={44} tone="brand" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { width: "100%", maxWidth: 270, marginVertical: spacing.xl },
  card: {
    gap: spacing.xs,
    padding: spacing.xl,
    paddingEnd: spacing["4xl"],
    borderWidth: 1,
    borderRadius: radius["2xl"],
    borderColor: colors.divider,
    backgroundColor: colors.surfaceRaised,
    boxShadow: "0 8px 24px rgba(0, 0, 0, 0.08)"
  },
  backCard: {
    position: "absolute",
    top: 0,
    bottom: 0,
    start: 0,
    end: 0,
    borderColor: colors.tones.accent.border,
    backgroundColor: colors.tones.accent.fill,
    transform: [{ rotate: "-6deg" }]
  },
  lock: { position: "absolute", top: -spacing["2xl"], end: -spacing.lg }
}));
