import { StyleSheet, View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import { spacing } from "core/theme/metrics";
import { Button } from "shared/components/Button";
import { ProgressBar } from "shared/components/ProgressBar";
import { Text } from "shared/components/Text";

interface SelectionFooterProps {
  contactCount: number;
  numberCount: number;
  isSaving: boolean;
  /** From 0 to 1. It stays 0 for a save that is too short to report. */
  progress: number;
  onDone(): unknown;
}

export function SelectionFooter({
  contactCount,
  numberCount,
  isSaving,
  progress,
  onDone
}: SelectionFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      {isSaving && progress > 0 && (
        <ProgressBar ratio={progress} label={t("contacts.saving")} />
      )}
      <View style={styles.footer}>
        <View aria-live="polite" style={styles.counts}>
          <Text weight="medium">
            {t("counts.contacts", { count: contactCount })}
          </Text>
          <Text size="sm" emphasis="tertiary">
            {t("counts.numbers", { count: numberCount })}
          </Text>
        </View>
        <Button
          label={t("common.done")}
          isBusy={isSaving}
          onPress={onDone}
          style={styles.done}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  counts: { flex: 1 },
  done: { minWidth: "42%" }
});
