import { I18nManager, Platform } from "react-native";
import { readBrowserDirection } from "./browser-runtime";

if (Platform.OS === "web") {
  // react-native-web's I18nManager is a stub that is always left-to-right.
  const isRTL = readBrowserDirection() === "rtl";
  Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });

  // `Dimensions` reads this width. public/index.html narrows a wide page.
  Object.defineProperty(visualViewport, "width", {
    get: () => document.body.clientWidth
  });
}
