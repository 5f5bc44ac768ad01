const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The browser preview draws receipts with Skia's WebAssembly build.
config.resolver.assetExts.push('wasm');
// An export inlines the address, and Metro's cache would otherwise keep that of an earlier run.
config.cacheVersion = process.env.EXPO_PUBLIC_EMULATOR_ADDRESS;

module.exports = config;
