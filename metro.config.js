const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { serverUrl } = require('./app.json');
const { assertReleaseServerUrl } = require('./scripts/native/assert-release-server-url');

// Every release build loads this file.
assertReleaseServerUrl(serverUrl);

const defaultConfig = getDefaultConfig(__dirname);
const serverDirectory = path.join(__dirname, 'server', path.sep);
const serverPattern = new RegExp(`^${serverDirectory.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);

module.exports = mergeConfig(defaultConfig, {
  resolver: { blockList: [defaultConfig.resolver.blockList, serverPattern].flat() },
});
