const {
  withAppBuildGradle,
  withAppDelegate,
  withInfoPlist,
  withMainApplication,
  withPlugins,
} = require('expo/config-plugins');
const editSource = require('./editSource');

// Gradle and Xcode read this while building, so no key is ever in the committed projects.
const KEY = 'EXPO_PUBLIC_BUGSNAG_KEY';

const GRADLE = `
        buildConfigField "String", "BUGSNAG_KEY", "\\"\${System.getenv('${KEY}') ?: ''}\\""`;

const KOTLIN = `
    if (BuildConfig.BUGSNAG_KEY.isNotEmpty()) {
      val bugsnag = com.bugsnag.android.Configuration(BuildConfig.BUGSNAG_KEY)
      bugsnag.enabledBreadcrumbTypes = emptySet()
      bugsnag.autoTrackSessions = false
      com.bugsnag.android.Bugsnag.start(this, bugsnag)
    }`;

const SWIFT = `if let key = Bundle.main.object(forInfoDictionaryKey: "BugsnagKey") as? String, !key.isEmpty {
      let bugsnag = BugsnagConfiguration(key)
      bugsnag.enabledBreadcrumbTypes = []
      bugsnag.autoTrackSessions = false
      Bugsnag.start(with: bugsnag)
    }

    `;

/** Bugsnag must start before JavaScript does. It starts only with a key, and keeps no breadcrumbs. */
module.exports = config =>
  withPlugins(config, [
    [withAppBuildGradle, gradle => editSource(gradle, 'defaultConfig {', found => found + GRADLE)],
    [withMainApplication, main => editSource(main, 'super.onCreate()', `$&${KOTLIN}`)],
    [withAppDelegate, delegate => editSource(delegate, 'import React\n', 'import Bugsnag\n$&')],
    [
      withAppDelegate,
      delegate => editSource(delegate, 'let delegate = ReactNativeDelegate()', `${SWIFT}$&`),
    ],
    [
      withInfoPlist,
      plist => ({ ...plist, modResults: { ...plist.modResults, BugsnagKey: `$(${KEY})` } }),
    ],
  ]);
