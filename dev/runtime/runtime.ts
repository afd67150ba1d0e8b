import { Platform } from "react-native";
import { browserRuntime } from "./browser-runtime";
import { nativeRuntime } from "./native-runtime";

export const runtime = Platform.OS === "web" ? browserRuntime : nativeRuntime;
