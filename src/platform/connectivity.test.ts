import { addEventListener, configure } from "@react-native-community/netinfo";
import { createConnectivity } from "./connectivity";

jest.mock("@react-native-community/netinfo", () => ({
  addEventListener: jest.fn(),
  configure: jest.fn()
}));

function collectReports(connectionStates) {
  const reports = [];
  createConnectivity().subscribe((isOnline) => reports.push(isOnline));
  const [emitState] = addEventListener.mock.lastCall;
  for (const isConnected of connectionStates) {
    emitState({ isConnected, isInternetReachable: false });
  }
  return reports;
}

it("turns off NetInfo's reachability requests", () => {
  createConnectivity();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it("reports the first state and each change once", () => {
  expect(collectReports([false, false, true, true, false])).toEqual([
    false,
    true,
    false
  ]);
});

it("reports an unknown state as online", () => {
  expect(collectReports([null])).toEqual([true]);
});
