import { View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import { PAGE_GUTTER, radius, spacing } from "core/theme/metrics";
import { createThemedStyles } from "core/theme/use-theme";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { Button } from "shared/components/Button";
import { IconTile } from "shared/components/IconTile";
import { Text } from "shared/components/Text";
import { selectGroups } from "store/groups/selectors";
import { FREE_GROUP_LIMIT } from "store/premium/limits";
import { selectIsPremium } from "store/premium/selectors";
import { upgradeRequested } from "store/premium/slice";

export function PlanCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const groupCount = useAppSelector((state) => selectGroups(state).length);
  return (
    <View style={styles.card}>
      <IconTile icon="premium" size={44} tone="brand" />
      <View style={styles.text}>
        <Text weight="semibold">
          {t(isPremium ? "premium.title" : "settings.freePlan")}
        </Text>
        <Text size="sm" emphasis="tertiary">
          {isPremium
            ? t("settings.premiumActive")
            : t("settings.groupsUsed", {
                value: groupCount,
                max: FREE_GROUP_LIMIT
              })}
        </Text>
      </View>
      {!isPremium && (
        <Button
          size="medium"
          label={t("common.upgrade")}
          onPress={() => dispatch(upgradeRequested("general"))}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.lg,
    marginHorizontal: PAGE_GUTTER,
    padding: spacing.lg + spacing.xxs,
    borderWidth: 1,
    borderRadius: radius.xl,
    borderColor: colors.tones.accent.border,
    backgroundColor: colors.tones.accent.fill
  },
  text: { flexGrow: 100, flexBasis: 130 },
  button: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: spacing.xl }
}));
