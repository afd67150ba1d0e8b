import { createBilling, PREMIUM_PRODUCT_ID } from "./billing";

const NOW = Date.UTC(2026, 0, 15);
const UNREACHABLE_ERROR = new Error("Store unreachable");
const PAID = { productIds: [PREMIUM_PRODUCT_ID], state: "purchased" };
const UNVERIFIED = { ...PAID, state: "unverified" };
const UNACKNOWLEDGED = { ...PAID, purchaseToken: "t1", isAcknowledged: false };
const PENDING = { ...UNACKNOWLEDGED, state: "pending" };
const ACTIVE = { active: true, checkedAt: NOW };
const INACTIVE = { active: false, checkedAt: NOW };

let store;
let billing;
let listenersByTrigger;

function addTriggerListener(trigger, listener) {
  listenersByTrigger.set(trigger, listener);
  return () => listenersByTrigger.delete(trigger);
}

async function emitTrigger(trigger) {
  listenersByTrigger.get(trigger)();
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  listenersByTrigger = new Map();
  store = {
    getPrice: jest.fn().mockResolvedValue("4,99 €"),
    getPurchases: jest.fn().mockResolvedValue([]),
    purchase: jest.fn(),
    acknowledge: jest.fn().mockResolvedValue(undefined),
    addListener: (eventName, listener) => ({
      remove: addTriggerListener(eventName, listener)
    })
  };
  billing = createBilling(store, {
    subscribeToForeground: (listener) =>
      addTriggerListener("foreground", listener)
  });
});
afterEach(() => jest.useRealTimers());

it("returns the store's localized price of the premium product", async () => {
  expect(await billing.getPrice()).toBe("4,99 €");
  expect(store.getPrice).toHaveBeenCalledWith(PREMIUM_PRODUCT_ID);
});

describe("buy", () => {
  function buyWithResult(status, ...purchases) {
    store.purchase.mockResolvedValue({ status, purchases });
    return billing.buy();
  }

  it("grants a paid purchase", async () => {
    expect(await buyWithResult("completed", PAID)).toEqual({
      outcome: "purchased",
      ...ACTIVE
    });
  });

  it("acknowledges a paid Google Play purchase", async () => {
    await buyWithResult("completed", UNACKNOWLEDGED);

    expect(store.acknowledge).toHaveBeenCalledWith("t1");
  });

  it("grants a paid purchase whose acknowledgement fails", async () => {
    store.acknowledge.mockRejectedValue(UNREACHABLE_ERROR);

    const result = await buyWithResult("completed", UNACKNOWLEDGED);

    expect(result.outcome).toBe("purchased");
  });

  it.each(["cancelled", "pending"])("reports status %s", async (status) => {
    expect(await buyWithResult(status)).toEqual({ outcome: status });
  });

  it("neither grants nor acknowledges a pending payment", async () => {
    const result = await buyWithResult("completed", PENDING);

    expect(result).toEqual({ outcome: "pending" });
    expect(store.acknowledge).not.toHaveBeenCalled();
  });

  it.each([
    ["purchased", PAID],
    ["pending", PENDING]
  ])("reports an already owned product as %s", async (outcome, purchase) => {
    store.getPurchases.mockResolvedValue([purchase]);

    expect(await buyWithResult("alreadyOwned")).toMatchObject({ outcome });
  });

  it("rejects an unverified purchase", async () => {
    await expect(buyWithResult("completed", UNVERIFIED)).rejects.toThrow(
      "unverified"
    );
  });

  it("rejects a completed flow that has no purchase", async () => {
    await expect(buyWithResult("completed")).rejects.toThrow("no purchase");
  });
});

describe("isPremiumActive", () => {
  it.each([
    [[PAID], ACTIVE],
    [[], INACTIVE],
    [[PENDING], INACTIVE],
    [[{ ...PAID, productIds: ["other"] }], INACTIVE]
  ])("converts the purchases %j to %j", async (purchases, expected) => {
    store.getPurchases.mockResolvedValue(purchases);

    expect(await billing.isPremiumActive()).toEqual(expected);
  });

  it("does not acknowledge a purchase twice", async () => {
    store.getPurchases.mockResolvedValue([
      { ...UNACKNOWLEDGED, isAcknowledged: true }
    ]);

    await billing.isPremiumActive();

    expect(store.acknowledge).not.toHaveBeenCalled();
  });

  it("rejects when the purchases cannot be read", async () => {
    store.getPurchases.mockRejectedValue(UNREACHABLE_ERROR);

    await expect(billing.isPremiumActive()).rejects.toBe(UNREACHABLE_ERROR);
  });

  it("rejects an empty purchase list from an unreachable store", async () => {
    store.getPrice.mockRejectedValue(UNREACHABLE_ERROR);

    await expect(billing.isPremiumActive()).rejects.toBe(UNREACHABLE_ERROR);
  });

  it("accepts a cached purchase from an unreachable store", async () => {
    store.getPrice.mockRejectedValue(UNREACHABLE_ERROR);
    store.getPurchases.mockResolvedValue([PAID]);

    expect(await billing.isPremiumActive()).toEqual(ACTIVE);
  });

  it("never calls sync, which asks for a sign-in", async () => {
    store.sync = jest.fn();

    await billing.isPremiumActive();

    expect(store.sync).not.toHaveBeenCalled();
  });
});

describe("restore", () => {
  it("reads the purchases after the App Store sync", async () => {
    store.sync = async () => store.getPurchases.mockResolvedValue([PAID]);

    expect(await billing.restore()).toEqual(ACTIVE);
  });

  it("reports nothing to restore on a store without sync", async () => {
    expect(await billing.restore()).toEqual(INACTIVE);
  });

  it("rejects when the sync fails", async () => {
    store.sync = jest.fn().mockRejectedValue(UNREACHABLE_ERROR);

    await expect(billing.restore()).rejects.toBe(UNREACHABLE_ERROR);
  });
});

describe("subscribe", () => {
  async function subscribeWithPurchases(...purchases) {
    const listener = jest.fn();
    store.getPurchases.mockResolvedValue(purchases);
    billing.subscribe(listener);
    await jest.runAllTimersAsync();
    return listener;
  }

  it("acknowledges and reports a payment made while the app was closed", async () => {
    const listener = await subscribeWithPurchases(UNACKNOWLEDGED);

    expect(store.acknowledge).toHaveBeenCalledWith("t1");
    expect(listener.mock.calls).toEqual([[ACTIVE]]);
  });

  describe.each(["onPurchasesChanged", "foreground"])("on %s", (trigger) => {
    it("reports a pending payment that completed", async () => {
      const listener = await subscribeWithPurchases(PENDING);
      store.getPurchases.mockResolvedValue([UNACKNOWLEDGED]);

      await emitTrigger(trigger);

      expect(listener.mock.calls).toEqual([[INACTIVE], [ACTIVE]]);
    });

    it("reports a refund", async () => {
      const listener = await subscribeWithPurchases(PAID);
      store.getPurchases.mockResolvedValue([]);

      await emitTrigger(trigger);

      expect(listener.mock.calls).toEqual([[ACTIVE], [INACTIVE]]);
    });
  });

  it("reports nothing while the store is unreachable", async () => {
    store.getPrice.mockRejectedValue(UNREACHABLE_ERROR);

    expect(await subscribeWithPurchases()).not.toHaveBeenCalled();
  });

  it("reports nothing for an unverified purchase", async () => {
    expect(await subscribeWithPurchases(UNVERIFIED)).not.toHaveBeenCalled();
  });

  it("delays a check until the open purchase sheet closes", async () => {
    const listener = await subscribeWithPurchases();
    listener.mockClear();
    let closeSheet;
    store.purchase.mockReturnValue(
      new Promise((resolve) => (closeSheet = resolve))
    );

    billing.buy();
    await emitTrigger("foreground");
    store.getPurchases.mockResolvedValue([PAID]);
    closeSheet({ status: "completed", purchases: [PAID] });
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[ACTIVE]]);
  });

  it("stops on unsubscribe, also for a check in progress", async () => {
    const listener = jest.fn();

    const unsubscribe = billing.subscribe(listener);
    unsubscribe();
    await jest.runAllTimersAsync();

    expect(listener).not.toHaveBeenCalled();
    expect(listenersByTrigger.size).toBe(0);
  });
});
