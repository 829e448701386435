const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async () => ({
  transform: {
    // Babel's module transform gives 130 KB less Hermes bytecode than the default one, which exists
    // for tree shaking that this project does not enable.
    experimentalImportSupport: false,
    // A module is evaluated at its first use, so start-up skips those that Today does not need.
    inlineRequires: true,
  },
});

module.exports = config;
