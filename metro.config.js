const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so a cached transform is valid for one value.
  cacheVersion: process.env.LINTEL_API_URL ?? '',
  resolver: { blockList: /[/\\]server[/\\]\.(venv|data|\w+_cache)[/\\]/ },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
