import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";
import { LANGUAGES } from "core/i18n/languages";
import type { Language } from "core/i18n/languages";
import type { Entitlement } from "core/services/billing";
import type { ContactSortOrder } from "core/services/contacts-source";

/** A missing or corrupt field takes its default. */
export const settingsSchema = z.object({
  /** Null follows the device. */
  locale: z.catch(z.nullable(z.enum(LANGUAGES)), null),
  contactSortOrder: z.catch(z.enum(["firstName", "lastName"]), "firstName"),
  isPremium: z.catch(z.boolean(), false),
  premiumCheckedAt: z.catch(z.nullable(z.number()), null)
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
