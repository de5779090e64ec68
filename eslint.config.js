import reactNative from '@react-native/eslint-config/flat';

export default [
  { ignores: ['**/dist/', '**/.cache/', '**/.expo/', 'app/android/', 'app/ios/', 'data/'] },
  // The preset parses .js files as Flow, which we don't write.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
];
