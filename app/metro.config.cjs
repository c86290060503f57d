const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./buildSettings.cjs');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [join(__dirname, '../core'), join(__dirname, '../node_modules')],
  // Babel writes the settings into the code, and Metro's cache would not notice them change.
  cacheVersion: JSON.stringify(readBuildSettings()),
  server: {
    // A lazy debug bundle would fetch core's modules from "/../core", which HTTP clients shorten.
    rewriteRequestUrl: (url) => url.replace('lazy=true', 'lazy=false'),
  },
});
