import { useState } from "react";
import type { Recipient, SendMode } from "core/database/schema";
import { useTranslation } from "core/i18n/use-translation";
import type { ComposeParams } from "core/routes";
import { SendModeDrawer } from "features/compose/components/SendModeDrawer";
import { useAction } from "hooks/use-action";
import { useDiscardGuard } from "hooks/use-discard-guard";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { useShowDrawer } from "shared/components/drawer/use-drawer";
import { usePrompts } from "shared/components/drawer/use-prompts";
import { isBlank } from "shared/utils/text-schema";
import { countPeople } from "store/contacts/recipients";
import { selectGroup } from "store/groups/selectors";
import { rememberSendMode } from "store/groups/thunks";
import {
  hasNameToken,
  NAME_TOKEN,
  removeNameTokens
} from "store/sends/personalize";
import { useSendDraft } from "./use-send-draft";

/** A send to one person never asked for a mode, so its default is no choice. */
function getReopenedMode({ mode, recipients = [] }: ComposeParams) {
  return mode === "individual" || countPeople(recipients) > 1 ? mode : null;
}

/** The text and the options of the message, and the steps that send it. */
export function useComposeForm(
  params: ComposeParams,
  recipients: readonly Recipient[]
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showDrawer = useShowDrawer();
  const { askQuestion } = usePrompts();
  const group = useAppSelector((state) => selectGroup(state, params.groupId));
  const [body, setBody] = useState(params.body ?? "");
  const [chosenMode, setChosenMode] = useState(
    () => getReopenedMode(params) ?? group?.sendMode ?? null
  );
  const [chosenBatchSize, setBatchSize] = useState<number | null>(null);
  const sendDraft = useSendDraft(
    useDiscardGuard(!isBlank(body) && body !== params.body)
  );

  const groupName = group?.name ?? params.groupName ?? "";
  const mode = chosenMode ?? "together";
  const batchSize =
    chosenBatchSize !== null && chosenBatchSize < recipients.length
      ? chosenBatchSize
      : null;

  const [chooseMode] = useAction(async (nextMode: SendMode) => {
    setChosenMode(nextMode);
    if (group) await dispatch(rememberSendMode(group.id, nextMode));
  });

  async function resolveNameToken() {
    const choice = await askQuestion<"switch" | "remove">({
      icon: "private",
      tone: "accent",
      title: t("compose.tokenTitle"),
      description: t("compose.tokenDescription", { token: NAME_TOKEN }),
      choices: [
        {
          value: "switch",
          label: t("compose.tokenSwitch"),
          variant: "primary"
        },
        {
          value: "remove",
          label: t("compose.tokenRemove", { token: NAME_TOKEN }),
          variant: "outline"
        }
      ]
    });
    if (choice === "switch") await chooseMode("individual");
    if (choice === "remove") setBody(removeNameTokens(body));
  }

  async function askForMode() {
    const answer = await showDrawer<SendMode>((close) => (
      <SendModeDrawer onChoose={close} />
    ));
    return answer && (await chooseMode(answer)) ? answer : undefined;
  }

  const [send, isSending] = useAction(async () => {
    if (mode === "together" && hasNameToken(body)) return resolveNameToken();
    const needsQuestion = chosenMode === null && countPeople(recipients) > 1;
    const sendMode = needsQuestion ? await askForMode() : mode;
    if (!sendMode) return;
    await sendDraft({
      groupId: group?.id ?? null,
      groupName,
      body,
      recipients,
      mode: sendMode,
      batchSize
    });
  });

  return {
    groupName,
    body,
    setBody,
    mode,
    chooseMode,
    batchSize,
    setBatchSize,
    send,
    isSending
  };
}
