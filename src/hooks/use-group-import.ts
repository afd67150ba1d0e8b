import { useTranslation } from "core/i18n/use-translation";
import { usePrompts } from "shared/components/drawer/use-prompts";
import { selectHasContactsAccess } from "store/contacts/selectors";
import { reimportGroups } from "store/groups/reimport-thunk";
import type { ImportSummary } from "store/groups/sync-thunks";
import { FREE_GROUP_LIMIT } from "store/premium/limits";
import { upgradeRequested } from "store/premium/slice";
import { useAction } from "./use-action";
import { useAllowContactsAction } from "./use-contacts-notice";
import { useAppDispatch, useAppSelector } from "./use-store";

/** Imports the phone's groups on request, then shows what was added. */
export function useGroupImport() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { askConfirmation, askQuestion } = usePrompts();
  const hasAccess = useAppSelector(selectHasContactsAccess);
  const allowAction = useAllowContactsAction();

  async function explainMissingAccess() {
    const isConfirmed = await askConfirmation({
      icon: "lock",
      tone: "warning",
      title: t("contacts.deniedTitle"),
      description: t("contacts.deniedDescription"),
      confirmLabel: allowAction.label
    });
    if (isConfirmed) allowAction.onPress();
  }

  async function showSummary({
    groupCount,
    contactCount,
    skippedCount
  }: ImportSummary) {
    const hasAdded = contactCount > 0;
    const additions = [
      groupCount > 0 && t("import.groupsAdded", { count: groupCount }),
      hasAdded && t("import.contactsAdded", { count: contactCount })
    ].filter(Boolean);
    const paragraphs = [
      additions.join("\n"),
      skippedCount > 0 &&
        t("import.skipped", { count: skippedCount, max: FREE_GROUP_LIMIT })
    ].filter(Boolean);
    const choice = await askQuestion<"done" | "upgrade">({
      icon: hasAdded ? "check" : "refresh",
      tone: hasAdded ? "success" : "neutral",
      title: t(hasAdded ? "import.doneTitle" : "import.nothingTitle"),
      description: paragraphs.join("\n\n") || t("import.nothingDescription"),
      choices:
        skippedCount > 0
          ? [
              {
                value: "upgrade",
                label: t("common.upgrade"),
                variant: "primary"
              },
              { value: "done", label: t("common.done"), variant: "outline" }
            ]
          : [{ value: "done", label: t("common.done"), variant: "primary" }]
    });
    if (choice === "upgrade") dispatch(upgradeRequested("groups"));
  }

  return useAction(async () => {
    if (hasAccess) void showSummary(await dispatch(reimportGroups()));
    else void explainMissingAccess();
  }, "errors.import");
}
