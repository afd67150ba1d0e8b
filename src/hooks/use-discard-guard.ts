import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "core/i18n/use-translation";
import { usePrompts } from "shared/components/drawer/use-prompts";

/**
 * Asks before the page is left while `hasChanges`. Returns the function to call
 * once the changes are saved, before navigating away.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = usePrompts();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed =
      isLeavingAllowed.current ||
      (await askConfirmation({
        icon: "delete",
        tone: "error",
        title: t("discard.title"),
        description: t("discard.description"),
        confirmLabel: t("discard.confirm"),
        cancelLabel: t("discard.cancel")
      }));
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
