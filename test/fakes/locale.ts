import type { LocaleSource } from "core/services/device";
import { createFakeState, type FakeState } from "./fake-state";

export interface LocaleState {
  languageTags: string[];
  region: string | null;
  uses24HourClock: boolean | null;
  /** The running app's layout direction. */
  isRightToLeft: boolean;
}

export interface FakeLocaleSource extends LocaleSource, FakeState<LocaleState> {
  /** The argument of each `reloadWithDirection` call. */
  readonly reloads: boolean[];
  /** Applies the last requested direction, as the next launch does. */
  applyStoredDirection(): void;
}

export function createFakeLocaleSource(
  initialState: Partial<LocaleState> = {}
): FakeLocaleSource {
  const state = createFakeState<LocaleState>({
    languageTags: ["en-US"],
    region: "US",
    uses24HourClock: false,
    isRightToLeft: false,
    ...initialState
  });
  const reloads: boolean[] = [];

  return {
    ...state,
    getLanguageTags: () => [...state.getState().languageTags],
    getRegion: async () => state.getState().region,
    uses24HourClock: () => state.getState().uses24HourClock,
    isRightToLeft: () => state.getState().isRightToLeft,
    async reloadWithDirection(isRightToLeft) {
      reloads.push(isRightToLeft);
    },

    reloads,
    applyStoredDirection() {
      const isRightToLeft = reloads.at(-1);
      if (isRightToLeft !== undefined) state.setState({ isRightToLeft });
    }
  };
}
