export type ReportCategory = "bug" | "question" | "idea";

/** The body of `POST /reports`. */
export interface ReportPayload {
  id: string;
  category: ReportCategory;
  description: string;
  replyEmail: string | null;
  appVersion: string;
  /** The system, its version and the phone's model. */
  platform: string;
  locale: string;
}

/**
 * - `accepted`: status 200 with the report's id in the body.
 * - `rejected`: status 4xx.
 * - `unavailable`: anything else, including a timeout and a network error.
 */
export type ReportDelivery = "accepted" | "rejected" | "unavailable";

export interface ReportsClient {
  /** Never rejects. */
  submit(report: ReportPayload): Promise<ReportDelivery>;
}
