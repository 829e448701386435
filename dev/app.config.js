const { version } = require('../package.json');

/** Expo Go and the browser read this. Native builds use the app.config.ts of the repository root. */
module.exports = {
  name: 'Inkday',
  slug: 'inkday',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { favicon: '../assets/icons/icon.png' },
};
