import { entitlementReceived } from "store/settings/slice";
import type { AppThunk } from "store/types";
import { purchaseDeferred, storeOperationChanged } from "./slice";

const ENTITLEMENT_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export type StoreOutcome =
  | "active"
  | "pending"
  | "cancelled"
  | "nothingToRestore"
  | "buyFailed"
  | "restoreFailed"
  | "busy";

/** Re-checks a stale cache while online. A failed check keeps the cache. */
export function refreshEntitlement(): AppThunk {
  return async (dispatch, getState, { billing }) => {
    const { app, settings } = getState();
    // The absolute value also covers a clock that was set back.
    const ageMs = Math.abs(Date.now() - (settings.premiumCheckedAt ?? 0));
    if (!app.isOnline || ageMs <= ENTITLEMENT_MAX_AGE_MS) return;

    const entitlement = await billing.isPremiumActive().catch(() => null);
    const isSuperseded =
      getState().settings.premiumCheckedAt !== settings.premiumCheckedAt;
    if (entitlement && !isSuperseded) {
      dispatch(entitlementReceived(entitlement));
    }
  };
}

export function buyPremium(): AppThunk<Promise<StoreOutcome>> {
  return runStoreOperation("buy", async (dispatch, _getState, { billing }) => {
    const result = await billing.buy();
    if (result.outcome === "pending") dispatch(purchaseDeferred());
    if (result.outcome !== "purchased") return result.outcome;
    if (!result.active) return "buyFailed";
    dispatch(entitlementReceived(result));
    return "active";
  });
}

export function restorePremium(): AppThunk<Promise<StoreOutcome>> {
  return runStoreOperation("restore", async (dispatch, _state, { billing }) => {
    const entitlement = await billing.restore();
    dispatch(entitlementReceived(entitlement));
    return entitlement.active ? "active" : "nothingToRestore";
  });
}

/** Allows one operation at a time, and maps a rejection to an outcome. */
function runStoreOperation(
  operation: "buy" | "restore",
  thunk: AppThunk<Promise<StoreOutcome>>
): AppThunk<Promise<StoreOutcome>> {
  return async (dispatch, getState) => {
    if (getState().premium.storeOperation) return "busy";
    dispatch(storeOperationChanged(operation));
    try {
      return await dispatch(thunk);
    } catch {
      return `${operation}Failed`;
    } finally {
      dispatch(storeOperationChanged(null));
    }
  };
}
