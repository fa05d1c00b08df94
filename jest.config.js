const path = require('node:path');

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

/** The app's screens with one platform's modules and styles. */
function onPhone(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const scripts = '\\.[jt]sx?$';
  const [transformer, { caller }] = preset.transform[scripts];
  const babel = {
    configFile: path.join(__dirname, 'client/babel.config.js'),
    caller: { ...caller, supportsReactCompiler: true },
  };
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    modulePathIgnorePatterns: generated,
    moduleNameMapper: { ...preset.moduleNameMapper, ...clientAlias },
    transform: { ...preset.transform, [scripts]: [transformer, babel] },
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/nativeModules.ts'],
  };
}

module.exports = {
  testTimeout: 240_000,
  // The workers share one emulator, which needs CPU time of its own.
  maxWorkers: 2,
  projects: [...['domain', 'client', 'rules', 'server'].map(onNode), ...['ios', 'android'].map(onPhone)],
};
