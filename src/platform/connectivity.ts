import { addEventListener, configure } from "@react-native-community/netinfo";
import type { Connectivity } from "core/services/device";

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google server on iOS. Without that request
  // `isInternetReachable` is always false there, so `isConnected` is used.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return addEventListener(({ isConnected }) => {
        // An unknown state counts as online, so that requests are attempted.
        const isOnline = isConnected ?? true;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    }
  };
}
