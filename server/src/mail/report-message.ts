import type { SendMailOptions } from "nodemailer";
import type { Config } from "../config";
import type { StoredReport } from "../database/reports";

/** Of the request, only the validated id, category and reply address reach a header. */
export function createReportMessage(
  report: StoredReport,
  config: Pick<Config, "SUPPORT_EMAIL" | "MAIL_FROM">
): SendMailOptions {
  const sender = config.MAIL_FROM ?? config.SUPPORT_EMAIL;
  const senderDomain = sender.slice(sender.lastIndexOf("@") + 1);

  return {
    from: { name: "Tutti", address: sender },
    to: config.SUPPORT_EMAIL,
    replyTo: report.replyEmail ?? undefined,
    messageId: `<${report.id}@${senderDomain}>`,
    subject: `Tutti ${report.category} ${report.id.slice(0, 8)}`,
    // The description is last, so that it cannot imitate the lines above it.
    text: [
      `Report: ${report.id}`,
      `Category: ${report.category}`,
      `Received: ${report.receivedAt.toISOString()}`,
      `Reply to: ${report.replyEmail ?? "not given"}`,
      `App version: ${report.appVersion}`,
      `Platform: ${report.platform}`,
      `Locale: ${report.locale}`,
      "",
      report.description
    ].join("\n")
  };
}
