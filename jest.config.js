const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
  '@hyunbinseo',
  'immer',
  'react-redux',
  '@reduxjs',
  'react-error-boundary',
  'markdown-it-cjk-friendly',
  'get-east-asian-width',
];

const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  // Rules, content and the generated manifests do not depend on the preset, so they run once.
  testPathIgnorePatterns:
    platform === 'ios' ? [] : ['/__tests__/(rules|content|native|store)/'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')}))`],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
};
