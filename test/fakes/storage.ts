import type { KeyValueStorage } from "core/services/device";
import { createFakeState, type FakeState } from "./fake-state";

export interface StorageState {
  isReadFailing: boolean;
  isWriteFailing: boolean;
}

export interface FakeStorage extends KeyValueStorage, FakeState<StorageState> {
  readonly items: Map<string, string>;
}

export function createFakeStorage(
  initialItems: Record<string, string> = {}
): FakeStorage {
  const state = createFakeState<StorageState>({
    isReadFailing: false,
    isWriteFailing: false
  });
  const items = new Map(Object.entries(initialItems));

  function throwIfSet(switchName: keyof StorageState, key: string) {
    if (state.getState()[switchName]) {
      throw new Error(`Access to key "${key}" failed: ${switchName} is true`);
    }
  }

  return {
    ...state,
    items,
    async getItem(key) {
      throwIfSet("isReadFailing", key);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      throwIfSet("isWriteFailing", key);
      items.set(key, value);
    },
    async removeItem(key) {
      throwIfSet("isWriteFailing", key);
      items.delete(key);
    }
  };
}
