const expoPresets = {
  ios: require('jest-expo/ios/jest-preset'),
  android: require('jest-expo/android/jest-preset'),
};

const clientAlias = { '^@/(.*)$': '<rootDir>/client/$1' };
const generated = ['<rootDir>/.local', '<rootDir>/(client|dev|server)/dist'];

/** Plain TypeScript on Node. `rules` and `server` need the emulators. */
const onNode = (name) => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  modulePathIgnorePatterns: generated,
  moduleNameMapper: clientAlias,
  setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
  transform: {
    '\\.tsx?$': [
      '@swc/jest',
      { jsc: { transform: { react: { runtime: 'automatic', importSource: 'preact' } } } },
    ],
  },
});

const onPhone = (platform) => ({
  ...expoPresets[platform],
  watchPlugins: undefined,
  displayName: platform,
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  modulePathIgnorePatterns: generated,
});

module.exports = {
  testTimeout: 60_000,
  projects: [...['domain', 'client', 'rules', 'server'].map(onNode)],
};
