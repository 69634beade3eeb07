const { getDefaultConfig } = require('expo/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
// Test runs write here, and every write would refresh the page under test.
config.resolver.blockList = ['dist', 'screenshots', 'test-results'].map(
  (directory) =>
    new RegExp(`^${escapeRegExp(path.resolve(__dirname, '..', directory) + path.sep)}`),
);
// expo-sqlite's browser build loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
