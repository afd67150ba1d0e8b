import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTranslation } from "core/i18n/use-translation";
import { spacing } from "core/theme/metrics";
import { usePrice } from "features/premium/hooks/use-price";
import { useServices } from "hooks/use-services";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { Banner } from "shared/components/Banner";
import { BenefitRow } from "shared/components/BenefitRow";
import { Button } from "shared/components/Button";
import { IconTile } from "shared/components/IconTile";
import { Text } from "shared/components/Text";
import { DrawerBody } from "shared/components/drawer/DrawerBody";
import { FREE_GROUP_LIMIT, FREE_RECIPIENT_LIMIT } from "store/premium/limits";
import { selectIsPremium } from "store/premium/selectors";
import type { UpgradeReason } from "store/premium/slice";
import { buyPremium, restorePremium } from "store/premium/thunks";
import type { StoreOutcome } from "store/premium/thunks";

/** On a shorter screen, Buy stays in view at the cost of the illustration. */
const MIN_ILLUSTRATED_HEIGHT = 700;

interface UpgradeDrawerProps {
  reason: UpgradeReason;
  onClose(): void;
}

export function UpgradeDrawer({ reason, onClose }: UpgradeDrawerProps) {
  const { t } = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const isTall = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;

  if (isPremium) {
    return (
      <DrawerBody
        image={<IconTile icon="check" size={64} tone="success" />}
        title={t("premium.successTitle")}
        description={t("premium.successDescription")}
      >
        <Button label={t("premium.continue")} onPress={onClose} />
      </DrawerBody>
    );
  }

  const reasons = {
    general: t("premium.reasonGeneral"),
    groups: t("premium.reasonGroups", { max: FREE_GROUP_LIMIT }),
    recipients: t("premium.reasonRecipients", { max: FREE_RECIPIENT_LIMIT }),
    templates: t("premium.reasonTemplates")
  };
  return (
    <DrawerBody
      image={
        isTall ? <IconTile icon="premium" size={64} tone="brand" /> : undefined
      }
      title={t("premium.title")}
      description={reasons[reason]}
    >
      <BenefitRow
        icon="unlimited"
        title={t("premium.groupsTitle")}
        description={t("premium.groupsDescription")}
      />
      <BenefitRow
        icon="group"
        title={t("premium.recipientsTitle")}
        description={t("premium.recipientsDescription", {
          max: FREE_RECIPIENT_LIMIT
        })}
      />
      <BenefitRow
        icon="template"
        title={t("templates.title")}
        description={t("premium.templatesDescription")}
      />
      <PurchaseControls />
    </DrawerBody>
  );
}

function PurchaseControls() {
  const { t } = useTranslation();
  const { host } = useServices();
  const dispatch = useAppDispatch();
  const priceState = usePrice();
  const operation = useAppSelector((state) => state.premium.storeOperation);
  const isPending = useAppSelector((state) => state.premium.isPurchasePending);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);

  async function runOperation(createThunk: typeof buyPremium) {
    setOutcome(null);
    const nextOutcome = await dispatch(createThunk());
    if (nextOutcome === "active") host.playHaptic("success");
    setOutcome(nextOutcome);
  }

  const buyLabel =
    priceState.status === "loaded"
      ? t("premium.buy", { price: priceState.price })
      : t(
          priceState.status === "loading"
            ? "premium.loadingPrice"
            : "premium.buyUnavailable"
        );

  return (
    <>
      {priceState.status === "failed" && (
        <Banner
          tone="warning"
          icon="offline"
          message={t("premium.unreachable")}
          action={{ label: t("common.retry"), onPress: priceState.reload }}
        />
      )}
      {isPending && (
        <Banner tone="accent" icon="info" message={t("premium.pending")} />
      )}
      {outcome === "nothingToRestore" && (
        <Banner
          tone="neutral"
          icon="info"
          message={t("premium.nothingToRestore")}
        />
      )}
      {(outcome === "buyFailed" || outcome === "restoreFailed") && (
        <Banner tone="error" icon="alert" message={t(`premium.${outcome}`)} />
      )}
      <View style={styles.buttons}>
        <Button
          label={buyLabel}
          isBusy={operation === "buy" || priceState.status === "loading"}
          isDisabled={
            priceState.status !== "loaded" ||
            operation === "restore" ||
            outcome === "pending"
          }
          onPress={() => runOperation(buyPremium)}
        />
        <Button
          variant="text"
          label={t("premium.restore")}
          isBusy={operation === "restore"}
          isDisabled={operation === "buy"}
          onPress={() => runOperation(restorePremium)}
        />
        <Text size="xs" emphasis="tertiary" isCentered>
          {t("premium.terms")}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { paddingTop: spacing.xs } });
