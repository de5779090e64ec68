import reactNative from '@react-native/eslint-config/flat';

export default [
  { ignores: ['**/dist/', '**/.cache/', '**/.expo/', 'app/android/', 'app/ios/', 'data/'] },
  ...reactNative,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { parserOptions: { requireConfigFile: false } },
  },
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
