import { Platform } from "react-native";
import { readDeviceInfo } from "./device-info";

// A call to any other getter, such as getUniqueId, throws.
jest.mock("react-native-device-info", () => ({
  getModel: () => "Model 9",
  getSystemVersion: () => "18.2",
  getVersion: () => "1.4.0"
}));

it("reads only the system, the model and the app version", () => {
  expect(readDeviceInfo()).toEqual({
    system: Platform.OS,
    systemVersion: "18.2",
    model: "Model 9",
    appVersion: "1.4.0"
  });
});
