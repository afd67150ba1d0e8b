import type { BatchStatus } from "core/database/schema";
import type { Translate } from "core/i18n/translator";
import type { BadgeProps } from "shared/components/Badge";

const APPEARANCES: Record<BatchStatus | "next", Omit<BadgeProps, "label">> = {
  sent: { tone: "success", icon: "check" },
  unknown: { tone: "accent" },
  next: { tone: "accent" },
  pending: { tone: "neutral" },
  skipped: { tone: "neutral" },
  cancelled: { tone: "neutral" },
  unconfirmed: { tone: "warning" },
  unavailable: { tone: "warning" },
  failed: { tone: "error" }
};

export function getStatusBadge(
  status: BatchStatus | "next",
  t: Translate
): BadgeProps {
  return { ...APPEARANCES[status], label: t(`status.${status}`) };
}
