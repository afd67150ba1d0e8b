import type { SendRecord } from "core/database/schema";
import type { Translate } from "core/i18n/translator";
import type { BadgeProps } from "shared/components/Badge";
import { joinDetails } from "shared/utils/join-details";
import { getStatusBadge } from "shared/utils/status-badge";

/** The one status that stands for all of a send's batches. */
export function getRecordBadge(record: SendRecord, t: Translate): BadgeProps {
  const { recipientCount: total, reachedCount, pendingCount } = record;
  if (pendingCount > 0) {
    const position = t("common.ratio", { value: total - pendingCount, total });
    return {
      tone: "accent",
      label: joinDetails(position, t("progress.resume"))
    };
  }
  if (record.unconfirmedCount > 0) return getStatusBadge("unconfirmed", t);
  if (reachedCount > 0 && reachedCount < total) {
    return {
      tone: "warning",
      label: t("common.ratio", { value: reachedCount, total })
    };
  }
  return getStatusBadge(record.status, t);
}
