import { View } from "react-native";
import type { SendMode } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import { radius, spacing } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";
import { SEND_MODES } from "features/compose/utils/send-modes";
import { BenefitRow } from "shared/components/BenefitRow";
import { Touchable } from "shared/components/Touchable";
import { DrawerBody } from "shared/components/drawer/DrawerBody";

export function SendModeDrawer({
  onChoose
}: {
  onChoose(mode: SendMode): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <DrawerBody
      title={t("compose.modeTitle")}
      description={t("compose.modeDescription")}
    >
      <View style={styles.options}>
        {SEND_MODES.map(({ value, icon }) => (
          <Touchable
            key={value}
            onPress={() => onChoose(value)}
            style={styles.option}
          >
            <BenefitRow
              icon={icon}
              title={t(`compose.${value}`)}
              description={t(`compose.${value}Hint`)}
            />
          </Touchable>
        ))}
      </View>
    </DrawerBody>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { gap: spacing.lg },
  option: {
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radius.xl,
    borderColor: colors.border
  }
}));
