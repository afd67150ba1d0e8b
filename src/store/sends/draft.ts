import type { Recipient, SendMode } from "core/database/schema";
import { createTextSchema, getTextError } from "shared/utils/text-schema";
import type { TextError } from "shared/utils/text-schema";
import { hasNameToken, removeNameTokens } from "./personalize";

export const MAX_MESSAGE_LENGTH = 5000;
/** Carriers can refuse one text to more recipients than this. */
export const CARRIER_GROUP_LIMIT = 10;
/** Carriers can restrict a send to more recipients than this, in any mode. */
export const LARGE_SEND_THRESHOLD = 100;
export const BATCH_SIZES = [10, 20] as const;

const messageSchema = createTextSchema(MAX_MESSAGE_LENGTH);

export interface SendDraft {
  groupId: string | null;
  groupName: string;
  body: string;
  recipients: readonly Recipient[];
  mode: SendMode;
  /** Recipients per composer in `together` mode. Null means one composer. */
  batchSize: number | null;
}

export type DraftError = TextError | "noRecipients" | "nameTokenInTogether";

/** `recipients` must hold only sendable recipients. */
export function getDraftError({
  body,
  mode,
  recipients
}: Pick<SendDraft, "body" | "mode" | "recipients">): DraftError | undefined {
  if (recipients.length === 0) return "noRecipients";
  const textError = getTextError(messageSchema, body);
  if (textError || !hasNameToken(body)) return textError;
  if (mode === "together") return "nameTokenInTogether";
  const hasNamelessRecipient = recipients.some(({ firstName }) => !firstName);
  return hasNamelessRecipient
    ? getTextError(messageSchema, removeNameTokens(body))
    : undefined;
}
