import { cleanupAsync } from "@testing-library/react-native";
import { format } from "node:util";
import { hideToast } from "shared/components/toast/toast";

const consoleMessages: string[] = [];

/** Removes the captured errors and warnings, for a test that expects some. */
export function takeConsoleMessages() {
  return consoleMessages.splice(0);
}

export async function unmountApp() {
  await cleanupAsync();
  // Toasts and the animation frame loop are module state, which outlives `App`.
  hideToast();
  await jest.runOnlyPendingTimersAsync();
}

beforeEach(() => {
  for (const method of ["error", "warn"] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) =>
        consoleMessages.push(format(...values))
      );
  }
});

afterEach(async () => {
  await unmountApp();
  expect(takeConsoleMessages()).toEqual([]);
});
