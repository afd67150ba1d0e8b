import type { Connectivity } from "core/services/device";
import { createFakeState, type FakeState } from "./fake-state";

export interface ConnectivityState {
  isOnline: boolean;
}

export interface FakeConnectivity
  extends Connectivity, FakeState<ConnectivityState> {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(
  initialState: Partial<ConnectivityState> = {}
): FakeConnectivity {
  const state = createFakeState({ isOnline: true, ...initialState });

  return {
    ...state,
    setOnline: (isOnline) => state.setState({ isOnline }),
    subscribe(listener) {
      let wasOnline = state.getState().isOnline;
      listener(wasOnline);
      return state.subscribeToState(() => {
        const { isOnline } = state.getState();
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    }
  };
}
