import { z } from "zod/v3";
import type {
  ReportDelivery,
  ReportPayload,
  ReportsClient
} from "core/services/reports-client";

/** Covers the whole exchange, including the response body. */
const REQUEST_TIMEOUT_MS = 15_000;

const responseSchema = z.object({ id: z.string() });

/** `baseUrl` is the report server's address, with an optional path prefix. */
export function createReportsClient(baseUrl: string): ReportsClient {
  const url = `${baseUrl.replace(/\/+$/, "")}/reports`;

  return {
    async submit(report) {
      const controller = new AbortController();
      let timer: ReturnType<typeof setTimeout> | undefined;
      // A race, so the timeout holds even if a body read ignores the signal.
      const timeout = new Promise<ReportDelivery>((resolve) => {
        timer = setTimeout(() => resolve("unavailable"), REQUEST_TIMEOUT_MS);
      });

      try {
        const delivery = postReport(url, report, controller.signal);
        return await Promise.race([delivery, timeout]);
      } catch {
        return "unavailable";
      } finally {
        clearTimeout(timer);
        // Frees the connection after a timeout or an unread response body.
        controller.abort();
      }
    }
  };
}

async function postReport(
  url: string,
  report: ReportPayload,
  signal: AbortSignal
): Promise<ReportDelivery> {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(report),
    signal
  });
  if (response.status >= 400 && response.status < 500) return "rejected";
  if (response.status !== 200) return "unavailable";

  // A captive portal also answers 200, but cannot echo the id.
  const body = responseSchema.safeParse(await response.json());
  return body.data?.id === report.id ? "accepted" : "unavailable";
}
