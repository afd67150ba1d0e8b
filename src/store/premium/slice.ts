import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";
import { entitlementReceived } from "store/settings/slice";
import type { PremiumFeature } from "./limits";

export type UpgradeReason = PremiumFeature | "general";

interface PremiumState {
  /** Non-null while the Upgrade drawer is requested. */
  upgradeReason: UpgradeReason | null;
  storeOperation: "buy" | "restore" | null;
  isPurchasePending: boolean;
}

const initialState: PremiumState = {
  upgradeReason: null,
  storeOperation: null,
  isPurchasePending: false
};

const slice = createSlice({
  name: "premium",
  initialState,
  reducers: {
    upgradeRequested(state, action: PayloadAction<UpgradeReason>) {
      state.upgradeReason = action.payload;
    },
    upgradeClosed(state) {
      state.upgradeReason = null;
    },
    storeOperationChanged(
      state,
      action: PayloadAction<PremiumState["storeOperation"]>
    ) {
      state.storeOperation = action.payload;
    },
    purchaseDeferred(state) {
      state.isPurchasePending = true;
    }
  },
  extraReducers(builder) {
    builder.addCase(entitlementReceived, (state, action) => {
      if (action.payload.active) state.isPurchasePending = false;
    });
  }
});

export const premiumReducer = slice.reducer;
export const {
  purchaseDeferred,
  storeOperationChanged,
  upgradeClosed,
  upgradeRequested
} = slice.actions;
