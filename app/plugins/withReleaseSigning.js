const { withAppBuildGradle } = require('expo/config-plugins');
const editSource = require('./editSource');

const RELEASE_KEY = `
        if (findProperty('LEARNING_KEYSTORE')) {
            release {
                storeFile file(findProperty('LEARNING_KEYSTORE'))
                storePassword findProperty('LEARNING_KEYSTORE_PASSWORD')
                keyAlias findProperty('LEARNING_KEY_ALIAS')
                keyPassword findProperty('LEARNING_KEY_PASSWORD')
            }
        }`;

/** The template signs releases with its public debug key. Without the company's, ours are unsigned. */
module.exports = config =>
  withAppBuildGradle(config, gradle => {
    editSource(gradle, 'signingConfigs {', `$&${RELEASE_KEY}`);
    return editSource(
      gradle,
      /\/\/ Caution![^]*?signingConfig signingConfigs\.debug/,
      "signingConfig signingConfigs.findByName('release')",
    );
  });
