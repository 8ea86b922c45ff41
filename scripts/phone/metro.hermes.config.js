const {resolve} = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Pure code for the bare VM, without React Native's start-up modules.
module.exports = mergeConfig(getDefaultConfig(resolve(__dirname, '../..')), {
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
});
