import type { SupportReport } from "core/database/schema";
import type { DeviceInfo } from "core/services/device";
import type {
  ReportDelivery,
  ReportPayload
} from "core/services/reports-client";

const MINUTE_MS = 60_000;
const MAX_DELAY_MS = 30 * MINUTE_MS;
/** The delay after each failed attempt. The attempt after the last is final. */
const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, MAX_DELAY_MS, MAX_DELAY_MS];

const SYSTEM_NAMES = { ios: "iOS", android: "Android" };

export function describePlatform(device: DeviceInfo) {
  return `${SYSTEM_NAMES[device.system]} ${device.systemVersion}, ${device.model}`;
}

/** A report in `sending` outside a queue run was interrupted, so it counts. */
export function isUndelivered(report: SupportReport) {
  return report.state === "queued" || report.state === "sending";
}

export function isDue(report: SupportReport, now: number) {
  const delayMs = report.nextAttemptAt - now;
  // A delay above the maximum means that the clock was set back.
  return isUndelivered(report) && (delayMs <= 0 || delayMs > MAX_DELAY_MS);
}

export function applyDelivery(
  report: SupportReport,
  delivery: ReportDelivery,
  now: number
): SupportReport {
  const attempts = report.attempts + 1;
  if (delivery === "accepted") return { ...report, attempts, state: "sent" };
  const delayMs = RETRY_DELAYS_MS[report.attempts];
  return delivery === "rejected" || delayMs === undefined
    ? { ...report, attempts, state: "failed" }
    : { ...report, attempts, state: "queued", nextAttemptAt: now + delayMs };
}

export function toPayload(report: SupportReport): ReportPayload {
  const { id, category, description, replyEmail } = report;
  const { appVersion, platform, locale } = report;
  return {
    id,
    category,
    description,
    replyEmail,
    appVersion,
    platform,
    locale
  };
}
