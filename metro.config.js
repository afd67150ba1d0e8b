const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A release build inlines this variable, but Metro's cache key omits it. A
// build with a changed URL would otherwise reuse the previous one.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_REPORTS_URL}`;

module.exports = config;
