import type { Billing, Entitlement } from "core/services/billing";
import {
  createEmitter,
  createFakeState,
  waitForState,
  type FakeState
} from "./fake-state";

export interface BillingState {
  price: string;
  isPriceFailing: boolean;
  /** While false, every `Billing` method rejects. */
  isReachable: boolean;
  /** While true, every request waits. */
  isPaused: boolean;
  purchaseOutcome: "success" | "cancel" | "failure" | "pending";
  /**
   * - `restorable`: the account has paid, but `isPremiumActive` reports the
   *   purchase only after `restore`, as on a new installation.
   * - `pending`: the payment awaits `completePendingPurchase`.
   */
  ownership: "none" | "pending" | "restorable" | "owned";
}

export interface FakeBilling extends Billing, FakeState<BillingState> {
  /** The names of the `Billing` requests made, in order. */
  readonly calls: BillingRequest[];
  completePendingPurchase(): void;
  refundPurchase(): void;
  getListenerCount(): number;
}

type BillingRequest = Exclude<keyof Billing, "subscribe">;

export function createFakeBilling(
  initialState: Partial<BillingState> = {}
): FakeBilling {
  const state = createFakeState<BillingState>({
    price: "$4.99",
    isPriceFailing: false,
    isReachable: true,
    isPaused: false,
    purchaseOutcome: "success",
    ownership: "none",
    ...initialState
  });
  const { getState, setState } = state;
  const entitlementEvents = createEmitter<Entitlement>();
  const calls: BillingRequest[] = [];

  async function startRequest(name: BillingRequest) {
    calls.push(name);
    await waitForState(state, ({ isPaused }) => !isPaused);
    if (!getState().isReachable) {
      throw new Error(`${name} failed: isReachable is false`);
    }
  }

  function getEntitlement(): Entitlement {
    return { active: getState().ownership === "owned", checkedAt: Date.now() };
  }

  function publishOwnership(ownership: BillingState["ownership"]) {
    setState({ ownership });
    entitlementEvents.emit(getEntitlement());
  }

  return {
    ...state,
    calls,
    subscribe: entitlementEvents.subscribe,
    getListenerCount: entitlementEvents.getListenerCount,

    async getPrice() {
      await startRequest("getPrice");
      if (getState().isPriceFailing) {
        throw new Error("getPrice failed: isPriceFailing is true");
      }
      return getState().price;
    },
    async buy() {
      await startRequest("buy");
      const { ownership, purchaseOutcome } = getState();
      const isPaid = ownership === "owned" || ownership === "restorable";
      if (purchaseOutcome === "cancel") return { outcome: "cancelled" };
      if (purchaseOutcome === "failure") {
        throw new Error('buy failed: purchaseOutcome is "failure"');
      }
      if (purchaseOutcome === "pending" && !isPaid) {
        setState({ ownership: "pending" });
        return { outcome: "pending" };
      }
      setState({ ownership: "owned" });
      return { outcome: "purchased", ...getEntitlement() };
    },
    async restore() {
      await startRequest("restore");
      if (getState().ownership === "restorable") {
        setState({ ownership: "owned" });
      }
      return getEntitlement();
    },
    async isPremiumActive() {
      await startRequest("isPremiumActive");
      return getEntitlement();
    },

    completePendingPurchase() {
      const { ownership } = getState();
      if (ownership !== "pending") {
        throw new Error(`ownership is "${ownership}", expected "pending"`);
      }
      publishOwnership("owned");
    },
    refundPurchase: () => publishOwnership("none")
  };
}
