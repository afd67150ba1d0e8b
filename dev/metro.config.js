const { getDefaultConfig } = require("expo/metro-config");
const { subscribe } = require("node:diagnostics_channel");
const path = require("node:path");

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.join(__dirname, "..")];
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

// Expo answers `/?platform=ios` with the iOS manifest, ahead of any Metro
// middleware. The page reads its query in the browser, so the server drops it.
subscribe("http.server.request.start", ({ request }) => {
  const isPageRequest = request.headers.accept?.includes("text/html");
  if (isPageRequest && request.url.startsWith("/?")) request.url = "/";
});

module.exports = config;
