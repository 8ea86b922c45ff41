// Published as ES modules or as untranspiled source.
const UNTRANSPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@dr.pogodin',
  'color(-string|-name|-convert)?',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];
const common = {
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/build'],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...common,
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
    },
    {
      ...common,
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
      moduleNameMapper: {'\\.ttf$': '<rootDir>/__tests__/support/asset.js'},
    },
  ],
};
