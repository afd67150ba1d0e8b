export interface Emitter<Value> {
  emit(value: Value): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: (value: Value) => void): () => void;
  getListenerCount(): number;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getListenerCount: () => listeners.size
  };
}

/** A fake's switches. Tests set them; the dev menu also observes them. */
export interface FakeState<State> {
  getState(): State;
  setState(changes: Partial<State>): void;
  /** Returns the unsubscribe function. */
  subscribeToState(listener: () => void): () => void;
}

/** Resolves once `predicate` holds for the state of `fake`. */
export async function waitForState<State>(
  fake: FakeState<State>,
  predicate: (state: State) => boolean
): Promise<void> {
  if (predicate(fake.getState())) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = fake.subscribeToState(() => {
      if (!predicate(fake.getState())) return;
      unsubscribe();
      resolve();
    });
  });
}

export function createFakeState<State extends object>(
  initialState: State
): FakeState<State> {
  const changeEvents = createEmitter();
  let state = initialState;
  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      changeEvents.emit();
    },
    subscribeToState: changeEvents.subscribe
  };
}
