import type { ComposerResult, SmsComposer } from "core/services/sms-composer";
import type { System } from "./device-info";
import { createFakeState, type FakeState } from "./fake-state";

export interface ComposerRequest {
  phoneNumbers: string[];
  body: string;
}

/** What happens in the composer. Android reports all three as `unknown`. */
export type ComposerAction = "send" | "cancel" | "fail";

export interface SmsState {
  isAvailable: boolean;
  /** While true, `open` rejects and shows no composer. */
  isOpenFailing: boolean;
  /** With `manual`, a composer stays open until `finish`. */
  action: ComposerAction | "manual";
  /** The composer on screen. Only the fake sets it. */
  openRequest: ComposerRequest | null;
}

export interface FakeSmsComposer extends SmsComposer, FakeState<SmsState> {
  /** Every composer that was shown, in order. */
  readonly requests: ComposerRequest[];
  /** The requests that ended with `send`, which Android hides from the app. */
  readonly sentRequests: ComposerRequest[];
  /** The number of `open` calls made while a composer was open. */
  getOverlapCount(): number;
  finish(action: ComposerAction): void;
  /** Closes the composer and never settles its promise, as a kill does. */
  abandon(): void;
}

interface OpenCall {
  request: ComposerRequest;
  resolve(result: ComposerResult): void;
  reject(error: Error): void;
}

const URI_DELIMITER = /[;,#]/;

/** `onResume` runs when Android returns from the messages app. */
export function createFakeSmsComposer(
  system: System,
  initialState: Partial<SmsState> = {},
  onResume?: () => void
): FakeSmsComposer {
  const state = createFakeState<SmsState>({
    isAvailable: true,
    isOpenFailing: false,
    action: "manual",
    openRequest: null,
    ...initialState
  });
  const requests: ComposerRequest[] = [];
  const sentRequests: ComposerRequest[] = [];
  let overlapCount = 0;
  let openCall: OpenCall | null = null;

  function setOpenCall(call: OpenCall | null) {
    openCall = call;
    state.setState({ openRequest: call?.request ?? null });
  }

  function findOpenError(phoneNumbers: string[]): string | undefined {
    const { isAvailable, isOpenFailing } = state.getState();
    if (!isAvailable) return "isAvailable is false";
    if (isOpenFailing) return "isOpenFailing is true";
    if (system === "ios" && openCall) return "a composer is already open";
    if (system === "android" && URI_DELIMITER.test(phoneNumbers.join(""))) {
      return "phoneNumbers contains a URI delimiter";
    }
  }

  function finish(action: ComposerAction) {
    if (!openCall) throw new Error(`finish("${action}"): no composer is open`);
    const { request, resolve, reject } = openCall;
    setOpenCall(null);
    if (action === "send") sentRequests.push(request);

    if (system === "android") {
      resolve("unknown");
      onResume?.();
    } else if (action === "fail") {
      reject(new Error("The composer reported a failed send"));
    } else {
      resolve(action === "send" ? "sent" : "cancelled");
    }
  }

  return {
    ...state,
    isAvailable: async () => state.getState().isAvailable,
    open: (phoneNumbers, body) =>
      new Promise((resolve, reject) => {
        if (openCall) overlapCount += 1;
        const error = findOpenError(phoneNumbers);
        if (error) throw new Error(`open failed: ${error}`);

        const request = { phoneNumbers: [...phoneNumbers], body };
        requests.push(request);
        // On Android this replaces an open call, which then never settles.
        setOpenCall({ request, resolve, reject });
        const { action } = state.getState();
        if (action !== "manual") finish(action);
      }),

    requests,
    sentRequests,
    getOverlapCount: () => overlapCount,
    finish,
    abandon: () => setOpenCall(null)
  };
}
