// Must stay first: libraries read the direction and the window size on import.
import "./runtime/set-up-browser";
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createAppHost } from "platform/app-host";
import { DevRoot } from "./components/DevRoot";
import { startSession } from "./session/session";

const sessionPromise = startSession(createAppHost());

registerRootComponent(() => <DevRoot sessionPromise={sessionPromise} />);
