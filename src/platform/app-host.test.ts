import * as Haptics from "expo-haptics";
import * as SplashScreen from "expo-splash-screen";
import { AppState } from "react-native";
import { createAppHost } from "./app-host";

jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn()
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(async () => undefined),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined)
}));

beforeEach(() => jest.clearAllMocks());

it("keeps the splash screen until hideSplashScreen is called", () => {
  const host = createAppHost();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  host.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it.each([
  ["selection", Haptics.selectionAsync, []],
  ["removal", Haptics.impactAsync, ["medium"]],
  ["success", Haptics.notificationAsync, ["success"]]
])("plays the %s haptic", (kind, playHaptic, expectedArguments) => {
  createAppHost().playHaptic(kind);

  expect(playHaptic).toHaveBeenCalledWith(...expectedArguments);
});

it("handles the rejection of a haptic", async () => {
  const failure = Promise.reject(new Error("No vibrator"));
  const catchSpy = jest.spyOn(failure, "catch");
  Haptics.selectionAsync.mockReturnValueOnce(failure);

  createAppHost().playHaptic("selection");

  await expect(catchSpy.mock.results[0].value).resolves.toBeUndefined();
});

it("reports only the change to the active state as foreground", () => {
  const listener = jest.fn();
  createAppHost().subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ["inactive", "background", "active"].forEach((state) => emitState(state));

  expect(listener).toHaveBeenCalledTimes(1);
});
