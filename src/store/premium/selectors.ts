import type { RootState } from "store/root-reducer";
import { FREE_LIMITS, PREMIUM_LIMITS } from "./limits";

export function selectIsPremium(state: RootState) {
  return state.settings.isPremium;
}

export function selectLimits(state: RootState) {
  return selectIsPremium(state) ? PREMIUM_LIMITS : FREE_LIMITS;
}

export function selectRemainingGroupCount(state: RootState) {
  const groupCount = Object.keys(state.groups.groupsById).length;
  return Math.max(0, selectLimits(state).maxGroupCount - groupCount);
}

export function selectExcessRecipientCount(
  state: RootState,
  recipientCount: number
) {
  return Math.max(0, recipientCount - selectLimits(state).maxRecipientCount);
}
