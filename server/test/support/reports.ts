import { randomUUID } from "node:crypto";
import type { Report } from "../../src/report";

export function createReport(overrides: Partial<Report> = {}): Report {
  return {
    id: randomUUID(),
    category: "bug",
    description: "The group list does not scroll.",
    replyEmail: null,
    appVersion: "1.0.0",
    platform: "Android 15, Pixel 8",
    locale: "en",
    ...overrides
  };
}

/** Posts a string `body` unchanged, and any other value as JSON. */
export async function postReport(
  serverUrl: string,
  body: unknown,
  headers: Record<string, string> = {}
) {
  const response = await fetch(`${serverUrl}/reports`, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: typeof body === "string" ? body : JSON.stringify(body)
  });
  return {
    status: response.status,
    headers: response.headers,
    body: await response.json()
  };
}
