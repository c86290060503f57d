const { mergeConfig } = require('@react-native/metro-config');
const config = require('../../metro.config.cjs');

// A debug build always asks Metro for `index`, so one build runs either entry.
const toDevEntry = (url) => url.replace(/^(\w+:\/\/[^/]+)?\/index\./, '$1/dev/phone/index.');

module.exports = mergeConfig(config, {
  server: { rewriteRequestUrl: (url) => toDevEntry(config.server.rewriteRequestUrl(url)) },
});
