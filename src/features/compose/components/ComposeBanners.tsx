import { memo } from "react";
import { useTranslation } from "core/i18n/use-translation";
import { useContactsNotice } from "hooks/use-contacts-notice";
import { useFaqAction } from "hooks/use-faq-action";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { Banner } from "shared/components/Banner";
import { FREE_RECIPIENT_LIMIT } from "store/premium/limits";
import { selectExcessRecipientCount } from "store/premium/selectors";
import { upgradeRequested } from "store/premium/slice";
import { LARGE_SEND_THRESHOLD } from "store/sends/draft";

interface ComposeBannersProps {
  recipientCount: number;
  unavailableCount: number;
}

export const ComposeBanners = memo(function ComposeBanners({
  recipientCount,
  unavailableCount
}: ComposeBannersProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getFaqAction = useFaqAction();
  const contactsNotice = useContactsNotice();
  const excess = useAppSelector((state) =>
    selectExcessRecipientCount(state, recipientCount)
  );
  return (
    <>
      {contactsNotice && <Banner {...contactsNotice} />}
      {excess > 0 && (
        <Banner
          tone="accent"
          icon="lock"
          message={t("compose.overFreeLimit", {
            max: FREE_RECIPIENT_LIMIT,
            excess
          })}
          action={{
            label: t("common.upgrade"),
            onPress: () => dispatch(upgradeRequested("recipients"))
          }}
        />
      )}
      {excess === 0 && recipientCount > LARGE_SEND_THRESHOLD && (
        <Banner
          tone="warning"
          icon="warning"
          message={t("compose.largeSend", { max: LARGE_SEND_THRESHOLD })}
          action={getFaqAction("carrierLimits")}
        />
      )}
      {unavailableCount > 0 && (
        <Banner
          tone="neutral"
          icon="info"
          message={t("compose.leftOut", { count: unavailableCount })}
          action={getFaqAction("unavailable")}
        />
      )}
    </>
  );
});
