const { version } = require('../package.json');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Learning',
  slug: 'learning',
  version,
  scheme: 'app',
  userInterfaceStyle: 'light',
  platforms: ['android', 'ios', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
