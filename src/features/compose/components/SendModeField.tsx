import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { SendMode } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { spacing } from "core/theme/metrics";
import { useColors } from "core/theme/use-theme";
import { SEND_MODES } from "features/compose/utils/send-modes";
import { useFaqAction } from "hooks/use-faq-action";
import { Banner } from "shared/components/Banner";
import { SegmentedControl } from "shared/components/SegmentedControl";
import { Text } from "shared/components/Text";
import {
  BATCH_SIZES,
  CARRIER_GROUP_LIMIT,
  LARGE_SEND_THRESHOLD
} from "store/sends/draft";

interface SendModeFieldProps {
  mode: SendMode;
  batchSize: number | null;
  recipientCount: number;
  onChangeMode(mode: SendMode): unknown;
  onChangeBatchSize(batchSize: number | null): void;
}

export const SendModeField = memo(function SendModeField(
  props: SendModeFieldProps
) {
  const { mode, batchSize, recipientCount } = props;
  const { t } = useTranslation();
  const getFaqAction = useFaqAction();
  const colors = useColors();
  const modeLink = getFaqAction(
    mode === "together" ? "visibility" : "firstNames"
  );
  const batchOptions = BATCH_SIZES.filter((size) => size < recipientCount).map(
    (size) => ({
      value: size,
      label: t("compose.batchSize", { size })
    })
  );

  const batchHint = t("compose.batchHint", { max: CARRIER_GROUP_LIMIT });
  // A large send already has a warning about carriers.
  const needsWarning =
    batchSize === null && recipientCount <= LARGE_SEND_THRESHOLD;

  return (
    <View style={styles.field}>
      <SegmentedControl
        options={SEND_MODES.map((option) => ({
          ...option,
          label: t(`compose.${option.value}`)
        }))}
        value={mode}
        onChange={props.onChangeMode}
      />
      <Text size="sm">
        <Text size="sm" emphasis="tertiary">
          {t(`compose.${mode}Hint`)}
        </Text>{" "}
        <Text
          role="link"
          size="sm"
          weight="medium"
          color={colors.tones.accent.text}
          onPress={modeLink.onPress}
        >
          {modeLink.label}
        </Text>
      </Text>
      {mode === "together" && recipientCount > CARRIER_GROUP_LIMIT && (
        <>
          {needsWarning ? (
            <Banner
              tone="warning"
              icon="warning"
              message={batchHint}
              action={getFaqAction("carrierLimits")}
            />
          ) : (
            <Text size="sm" emphasis="tertiary">
              {batchHint}
            </Text>
          )}
          <SegmentedControl<number | null>
            options={[
              { value: null, label: t("compose.batchNone") },
              ...batchOptions
            ]}
            value={batchSize}
            onChange={props.onChangeBatchSize}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ field: { gap: spacing.md } });
