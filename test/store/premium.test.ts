import { selectIsPremium } from "store/premium/selectors";
import { buyPremium, restorePremium } from "store/premium/thunks";
import { saveTemplate } from "store/templates/thunks";
import { launchWithGroup } from "test/support/store/actions";
import { ANA, createDeviceGroups } from "test/support/store/contacts";
import { dumpTables } from "test/support/store/stored-data";
import { advanceTime, DAY_MS, launchApp } from "test/support/store/test-app";

const WEEK_MS = 7 * DAY_MS;

function isPremium(app) {
  return selectIsPremium(app.getState());
}

describe("Buy", () => {
  test.each([
    ["success", "active", true],
    ["cancel", "cancelled", false],
    ["failure", "buyFailed", false],
    ["pending", "pending", false]
  ])("with %s ends as %s", async (purchaseOutcome, outcome, expected) => {
    const app = await launchApp({ billing: { purchaseOutcome } });
    expect(await app.dispatch(buyPremium())).toBe(outcome);
    expect(app.getState().premium.storeOperation).toBeNull();
    await app.restart();
    expect(isPremium(app)).toBe(expected);
  });

  test("tapped twice starts one purchase", async () => {
    const app = await launchApp();
    const outcomes = await Promise.all([
      app.dispatch(buyPremium()),
      app.dispatch(buyPremium())
    ]);
    expect(outcomes).toEqual(["active", "busy"]);
    expect(app.services.billing.calls.filter((call) => call === "buy")).toEqual(
      ["buy"]
    );
  });

  test("unlocks when a pending purchase completes", async () => {
    const app = await launchApp({ billing: { purchaseOutcome: "pending" } });
    await app.dispatch(buyPremium());
    expect(app.getState().premium.isPurchasePending).toBe(true);
    app.services.billing.completePendingPurchase();
    expect(isPremium(app)).toBe(true);
    expect(app.getState().premium.isPurchasePending).toBe(false);
  });

  test("is not undone by a check that started before it", async () => {
    const app = await launchApp();
    const { promise, resolve } = createDeferred();
    app.services.billing.isPremiumActive = () => promise;
    await advanceTime(WEEK_MS + 1);
    await app.returnToForeground();
    await app.dispatch(buyPremium());
    resolve({ active: false, checkedAt: Date.now() });
    await advanceTime();
    expect(isPremium(app)).toBe(true);
  });

  function createDeferred() {
    let resolve;
    const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
    return { promise, resolve };
  }
});

test.each([
  [{ ownership: "restorable" }, "active", true],
  [{ ownership: "none" }, "nothingToRestore", false],
  [{ ownership: "restorable", isReachable: false }, "restoreFailed", false]
])("Restore with %j ends as %s", async (billing, outcome, expected) => {
  const app = await launchApp({ billing });
  expect(await app.dispatch(restorePremium())).toBe(outcome);
  expect(isPremium(app)).toBe(expected);
});

describe("the cached entitlement", () => {
  /** Premium in the cache, and refunded without an event. */
  async function launchRefunded() {
    const app = await launchApp({ isPremium: true });
    app.services.billing.setState({ ownership: "none" });
    return app;
  }

  test("is re-checked only after 7 days", async () => {
    const app = await launchRefunded();
    await advanceTime(WEEK_MS);
    await app.restart();
    expect(app.services.billing.calls).toEqual([]);
    await advanceTime(1);
    await app.returnToForeground();
    expect(isPremium(app)).toBe(false);
  });

  test("is kept offline and re-checked on reconnect", async () => {
    const app = await launchRefunded();
    app.services.connectivity.setOnline(false);
    await advanceTime(2 * WEEK_MS);
    await app.restart();
    expect(isPremium(app)).toBe(true);
    app.services.connectivity.setOnline(true);
    await advanceTime();
    expect(isPremium(app)).toBe(false);
  });

  test("is kept when the check fails", async () => {
    const app = await launchRefunded();
    app.services.billing.setState({ isReachable: false });
    await advanceTime(2 * WEEK_MS);
    await app.returnToForeground();
    expect(app.services.billing.calls).toEqual(["isPremiumActive"]);
    expect(isPremium(app)).toBe(true);
  });

  test("is re-checked when the clock is set far back", async () => {
    const app = await launchRefunded();
    jest.setSystemTime(Date.now() - 2 * WEEK_MS);
    await app.returnToForeground();
    expect(isPremium(app)).toBe(false);
  });
});

test("a refund ends premium and deletes nothing", async () => {
  const app = await launchWithGroup([ANA], {
    contacts: { groups: createDeviceGroups(5, ANA) }
  });
  await app.dispatch(saveTemplate(null, { title: "Hi", body: "Hello" }));
  const tables = await dumpTables(app.services.database);
  app.services.billing.refundPurchase();
  await app.restart();
  expect(isPremium(app)).toBe(false);
  expect(await dumpTables(app.services.database)).toEqual(tables);
});
