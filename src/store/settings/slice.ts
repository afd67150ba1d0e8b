import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod/v3";
import { LANGUAGES } from "core/i18n/languages";
import type { Language } from "core/i18n/languages";
import type { Entitlement } from "core/services/billing";
import type { ContactSortOrder } from "core/services/contacts-source";

/** A missing or corrupt field takes its default. */
export const settingsSchema = z.object({
  /** Null follows the device. */
  locale: z.enum(LANGUAGES).nullable().catch(null),
  contactSortOrder: z.enum(["firstName", "lastName"]).catch("firstName"),
  isPremium: z.boolean().catch(false),
  premiumCheckedAt: z.number().nullable().catch(null)
});

const slice = createSlice({
  name: "settings",
  initialState: settingsSchema.parse({}),
  reducers: {
    languageChosen(state, action: PayloadAction<Language | null>) {
      state.locale = action.payload;
    },
    contactSortOrderChosen(state, action: PayloadAction<ContactSortOrder>) {
      state.contactSortOrder = action.payload;
    },
    entitlementReceived(state, action: PayloadAction<Entitlement>) {
      state.isPremium = action.payload.active;
      state.premiumCheckedAt = action.payload.checkedAt;
    }
  }
});

export const settingsReducer = slice.reducer;
export const { contactSortOrderChosen, entitlementReceived, languageChosen } =
  slice.actions;
