const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { PUTLOG_API_URL, PUTLOG_GOOGLE_MAPS_KEY } = process.env;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, so a change of either must not reuse cached output.
  cacheVersion: ['1.0', PUTLOG_API_URL, PUTLOG_GOOGLE_MAPS_KEY].filter(Boolean).join(),
  resolver: { blockList: [/\/server\/\.venv\//, /\/\.cache\//] },
});
