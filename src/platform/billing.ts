import { Mutex } from "async-mutex";
import type {
  Billing,
  Entitlement,
  PurchaseResult
} from "core/services/billing";
import type { AppHost } from "core/services/device";
import type { StoreBillingModule, StorePurchase } from "modules/store-billing";

/** The non-consumable product's id in App Store Connect and Play Console. */
export const PREMIUM_PRODUCT_ID = "tutti_premium";

type Ownership = "purchased" | "pending" | "none";

export function createBilling(
  store: StoreBillingModule,
  host: Pick<AppHost, "subscribeToForeground">
): Billing {
  // Serializing also keeps a check that started before a purchase from
  // reporting `active: false` after it.
  const mutex = new Mutex();

  return {
    getPrice: () =>
      mutex.runExclusive(() => store.getPrice(PREMIUM_PRODUCT_ID)),
    buy: () => mutex.runExclusive(() => buyPremium(store)),
    restore: () => mutex.runExclusive(() => restorePremium(store)),
    isPremiumActive: () => mutex.runExclusive(() => checkEntitlement(store)),

    subscribe(listener) {
      let isSubscribed = true;

      function reportEntitlement() {
        mutex
          .runExclusive(() => checkEntitlement(store))
          .then(
            (entitlement) => isSubscribed && listener(entitlement),
            // A failed check reports nothing. The next trigger repeats it.
            () => undefined
          );
      }

      // The stores send no event for a change made while the app was closed,
      // and Google Play sends none for a refund.
      reportEntitlement();
      const unsubscribeFromForeground =
        host.subscribeToForeground(reportEntitlement);
      const storeSubscription = store.addListener(
        "onPurchasesChanged",
        reportEntitlement
      );

      return () => {
        isSubscribed = false;
        unsubscribeFromForeground();
        storeSubscription.remove();
      };
    }
  };
}

async function buyPremium(store: StoreBillingModule): Promise<PurchaseResult> {
  const result = await store.purchase(PREMIUM_PRODUCT_ID);
  if (result.status === "cancelled" || result.status === "pending") {
    return { outcome: result.status };
  }

  const purchases =
    result.status === "completed"
      ? result.purchases
      : await store.getPurchases();
  switch (await processPurchases(store, purchases)) {
    case "purchased":
      return { outcome: "purchased", ...createEntitlement(true) };
    case "pending":
      return { outcome: "pending" };
    case "none":
      throw new Error(
        `The store reported status "${result.status}" but no purchase of ${PREMIUM_PRODUCT_ID}.`
      );
  }
}

async function restorePremium(store: StoreBillingModule): Promise<Entitlement> {
  await store.sync?.();
  return checkEntitlement(store);
}

async function checkEntitlement(
  store: StoreBillingModule
): Promise<Entitlement> {
  const ownership = await processPurchases(store, await store.getPurchases());
  if (ownership === "purchased") {
    return createEntitlement(true);
  }
  // An unreachable store can return an empty purchase list instead of an
  // error. The product query rejects in that case.
  await store.getPrice(PREMIUM_PRODUCT_ID);
  return createEntitlement(false);
}

/**
 * Acknowledges the paid premium purchases and returns the ownership. Rejects on
 * an unverified purchase, which must neither grant nor end premium.
 */
async function processPurchases(
  store: StoreBillingModule,
  purchases: StorePurchase[]
): Promise<Ownership> {
  const premiumPurchases = purchases.filter(({ productIds }) =>
    productIds.includes(PREMIUM_PRODUCT_ID)
  );
  for (const { state, isAcknowledged, purchaseToken } of premiumPurchases) {
    if (state === "purchased" && !isAcknowledged && purchaseToken) {
      // The user has paid, so a failure still grants. The next check retries.
      await store.acknowledge?.(purchaseToken).catch(() => undefined);
    }
  }

  const states = premiumPurchases.map(({ state }) => state);
  if (states.includes("purchased")) {
    return "purchased";
  }
  if (states.includes("unverified")) {
    throw new Error(`The purchase of ${PREMIUM_PRODUCT_ID} is unverified.`);
  }
  return states.includes("pending") ? "pending" : "none";
}

function createEntitlement(active: boolean): Entitlement {
  return { active, checkedAt: Date.now() };
}
