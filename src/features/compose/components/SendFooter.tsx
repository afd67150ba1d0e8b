import { useTranslation } from "core/i18n/use-translation";
import { useAppSelector } from "hooks/use-store";
import { Banner } from "shared/components/Banner";
import { Button } from "shared/components/Button";
import { Text } from "shared/components/Text";
import { selectExcessRecipientCount } from "store/premium/selectors";
import type { DraftError } from "store/sends/draft";

const REASON_KEYS = {
  noRecipients: "compose.needsRecipient",
  empty: "compose.needsMessage",
  tooLong: undefined,
  // Send stays enabled, and offers the ways to resolve it.
  nameTokenInTogether: "compose.tokenInTogether"
} as const;

interface SendFooterProps {
  recipientCount: number;
  draftError: DraftError | undefined;
  isSending: boolean;
  onSend(): unknown;
}

export function SendFooter({
  recipientCount,
  draftError,
  isSending,
  onSend
}: SendFooterProps) {
  const { t } = useTranslation();
  const canSendText = useAppSelector((state) => state.app.canSendText);
  const isReadingContacts = useAppSelector(
    (state) => state.contacts.status === "loading"
  );
  const isOverLimit = useAppSelector(
    (state) => selectExcessRecipientCount(state, recipientCount) > 0
  );
  const isDraftInvalid =
    draftError !== undefined && draftError !== "nameTokenInTogether";
  const reasonKey = isReadingContacts
    ? "compose.checkingContacts"
    : draftError && REASON_KEYS[draftError];

  return (
    <>
      {!canSendText && (
        <Banner tone="error" icon="alert" message={t("compose.cannotSend")} />
      )}
      {canSendText && !isOverLimit && reasonKey && (
        <Text size="xs" emphasis="tertiary" isCentered aria-live="polite">
          {t(reasonKey)}
        </Text>
      )}
      <Button
        icon="send"
        label={
          recipientCount > 0
            ? t("compose.send", { count: recipientCount })
            : t("compose.sendNobody")
        }
        isDisabled={
          !canSendText || isReadingContacts || isOverLimit || isDraftInvalid
        }
        isBusy={isSending}
        onPress={onSend}
      />
    </>
  );
}
