const { readBuildSettings } = require('./buildSettings.cjs');

module.exports = (api) => {
  const bundling = api.caller((caller) => caller?.name === 'metro');

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // htmlparser2 uses `export * as`, which the preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      ...(bundling ? [['transform-define', { BUILD_SETTINGS: readBuildSettings() }]] : []),
    ],
  };
};
