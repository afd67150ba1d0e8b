import type {
  ReportDelivery,
  ReportPayload,
  ReportsClient
} from "core/services/reports-client";
import { createFakeState, type FakeState } from "./fake-state";

export interface ReportsState {
  /** With `manual`, a request stays open until `finishRequest`. */
  delivery: ReportDelivery | "manual";
}

export interface FakeReportsClient
  extends ReportsClient, FakeState<ReportsState> {
  /** Every attempt, in order. */
  readonly requests: ReportPayload[];
  /** The reports that the server holds: one per accepted id. */
  getAcceptedReports(): ReportPayload[];
  /** Resolves the oldest open request. */
  finishRequest(delivery: ReportDelivery): void;
}

export function createFakeReportsClient(
  initialState: Partial<ReportsState> = {}
): FakeReportsClient {
  const state = createFakeState<ReportsState>({
    delivery: "accepted",
    ...initialState
  });
  const requests: ReportPayload[] = [];
  const acceptedReportsById = new Map<string, ReportPayload>();
  const openRequests: ((delivery: ReportDelivery) => void)[] = [];

  async function waitForDelivery(): Promise<ReportDelivery> {
    const { delivery } = state.getState();
    return delivery === "manual"
      ? new Promise((resolve) => openRequests.push(resolve))
      : delivery;
  }

  return {
    ...state,
    async submit(report) {
      requests.push(report);
      const delivery = await waitForDelivery();
      if (delivery === "accepted") acceptedReportsById.set(report.id, report);
      return delivery;
    },

    requests,
    getAcceptedReports: () => [...acceptedReportsById.values()],
    finishRequest(delivery) {
      const resolve = openRequests.shift();
      if (!resolve) throw new Error("finishRequest: no request is open");
      resolve(delivery);
    }
  };
}
