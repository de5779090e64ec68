const { readdirSync } = require('node:fs');
const path = require('node:path');

const support = path.join(__dirname, 'test/support');
const nativeMocks = readdirSync(path.join(support, 'native')).map(file =>
  path.join(support, 'native', file),
);

/** Packages that ship only ES modules or Flow, by the start of their names. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'nativewind',
  'react-redux',
  '@reduxjs',
  'immer',
  'gifted-charts-core',
  '@native-html',
  '@jsamr',
  'stringify-entities',
  'character-entities',
];

const project = platform => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: nativeMocks,
  setupFilesAfterEnv: [path.join(support, 'setup.ts')],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: path.join(__dirname, 'babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // There is no XMLHttpRequest here, so requests leave through Node.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: path.join(support, 'startServer.js'),
  globalTeardown: path.join(support, 'stopServer.js'),
  // With a cold cache, the first test to open a screen also compiles it and its libraries.
  testTimeout: 300_000,
  // The app's store has no way to stop, and its timers outlive the last test.
  forceExit: true,
};
