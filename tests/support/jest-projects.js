const path = require('node:path');

const SOURCE_PATTERN = '\\.[jt]sx?$';

const COMMON_OPTIONS = {
  rootDir: path.join(__dirname, '..', '..'),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@tests/(.*)$': '<rootDir>/tests/$1',
  },
};

const PLATFORM_OPTIONS = {
  globalSetup: '<rootDir>/tests/support/global-setup.ts',
  globalTeardown: '<rootDir>/tests/support/global-teardown.ts',
  setupFilesAfterEnv: ['<rootDir>/tests/support/socket-cleanup.ts'],
};

function createNodeProject(displayName, patterns, { usesPlatform = true } = {}) {
  return {
    ...COMMON_OPTIONS,
    ...(usesPlatform && PLATFORM_OPTIONS),
    displayName,
    testMatch: patterns.map((pattern) => `<rootDir>/${pattern}`),
    transform: {
      [SOURCE_PATTERN]: [
        'babel-jest',
        {
          configFile: false,
          presets: ['@babel/preset-typescript'],
          plugins: ['@babel/plugin-transform-modules-commonjs'],
        },
      ],
    },
  };
}

function createBrowserProject(displayName, patterns) {
  return { ...createNodeProject(displayName, patterns), globalSetup: '<rootDir>/e2e/support/global-setup.ts' };
}

function createPhoneProject(platform, directories) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[SOURCE_PATTERN];
  // jest-expo ignores experiments.reactCompiler; the caller flag enables it.
  const transformer = [babelJest, { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } }];
  return {
    ...COMMON_OPTIONS,
    ...PLATFORM_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.{ts,tsx}`),
    transform: { [SOURCE_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', '(.pnpm|lucide-react-native|@shopify/flash-list|@gorhom|p-limit|yocto-queue|'),
    ),
    // Looking up a global in Jest's sandbox is slow, and React does it for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String', 'Symbol'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      ...COMMON_OPTIONS.moduleNameMapper,
      // Metro resolves this package to src/; the worklets in its CommonJS build fail under Reanimated.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    },
    setupFilesAfterEnv: [...PLATFORM_OPTIONS.setupFilesAfterEnv, '<rootDir>/tests/support/phone-setup.js'],
  };
}

module.exports = { createBrowserProject, createNodeProject, createPhoneProject };
