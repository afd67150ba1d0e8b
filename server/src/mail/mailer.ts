import { createTransport, type NodemailerError } from "nodemailer";
import type { Config } from "../config";
import type { StoredReport } from "../database/reports";
import { createReportMessage } from "./report-message";

export interface Mailer {
  sendReport(report: StoredReport): Promise<void>;
  close(): void;
}

export function createMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: 10_000,
    greetingTimeout: 30_000,
    socketTimeout: 60_000
  });

  return {
    async sendReport(report) {
      try {
        await transport.sendMail(createReportMessage(report, config));
      } catch (error) {
        // The relay's response can quote addresses and content, and this
        // message is logged, so it holds only the codes.
        const { code, command, responseCode } = error as NodemailerError;
        const details = [code, command, responseCode].filter(Boolean).join(" ");
        throw new Error(`SMTP delivery of ${report.id} failed: ${details}`);
      }
    },
    close: () => transport.close()
  };
}
