import { useSyncExternalStore } from "react";
import type { FakeState } from "test/fakes/fake-state";

export function useFakeState<State>(fake: FakeState<State>): State {
  return useSyncExternalStore(fake.subscribeToState, fake.getState);
}
