import type { DeviceInfo } from "core/services/device";

export type System = DeviceInfo["system"];

export function createFakeDeviceInfo(system: System): DeviceInfo {
  return system === "ios"
    ? { system, systemVersion: "18.5", model: "iPhone 16", appVersion: "1.0.0" }
    : { system, systemVersion: "15", model: "Pixel 9", appVersion: "1.0.0" };
}
