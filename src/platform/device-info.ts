import { Platform } from "react-native";
import {
  getModel,
  getSystemVersion,
  getVersion
} from "react-native-device-info";
import type { DeviceInfo } from "core/services/device";

/** Support reports carry these values, so none may identify the user. */
export function readDeviceInfo(): DeviceInfo {
  return {
    system: Platform.OS === "ios" ? "ios" : "android",
    systemVersion: getSystemVersion(),
    model: getModel(),
    appVersion: getVersion()
  };
}
