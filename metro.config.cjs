const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Babel inlines these variables, so a changed value must invalidate the transform cache.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .join();

module.exports = config;
