const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// `expo/fetch` is a stub under Jest, and the native tests talk to the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.METADATA_SERVER_DETECTION = 'none';

const SOURCE_PATTERN = '\\.[jt]sx?$';
const UNUSED_PRESET_OPTIONS = ['watchPlugins', 'snapshotResolver'];

/** Dependencies that ship only ES modules, which Jest cannot load untransformed. */
const ES_MODULE_PACKAGES = ['@formatjs', 'nanoid', 'jose', 'uuid'];
const NATIVE_SOURCE_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
];

const swcTransformer = [
  '@swc/jest',
  { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic', importSource: 'preact' } } } },
];

function ignorePackagesExcept(packagePrefixes) {
  return [`/node_modules/(?!.*/node_modules/|${packagePrefixes.join('|')})`];
}

const baseProject = {
  rootDir: __dirname,
  roots: ['domain', 'backend', 'frontend', 'dev'].map((workspace) => `<rootDir>/${workspace}`),
  modulePathIgnorePatterns: ['<rootDir>/(backend|frontend|dev)/dist/'],
  cacheDirectory: '<rootDir>/.cache/jest',
};

function createNodeProject(displayName, testMatch) {
  return {
    ...baseProject,
    displayName,
    testMatch,
    transform: { '\\.(m?js|tsx?)$': swcTransformer, '\\.(ttf|css)$': '<rootDir>/dev/jest/file-transformer.js' },
    transformIgnorePatterns: ignorePackagesExcept([...ES_MODULE_PACKAGES, '@expo-google-fonts']),
  };
}

function createNativeProject(displayName, preset, testMatch) {
  const projectOptions = Object.fromEntries(
    Object.entries(preset).filter(([name]) => !UNUSED_PRESET_OPTIONS.includes(name)),
  );
  const {
    [SOURCE_PATTERN]: [, babelOptions],
    ...assetTransformers
  } = preset.transform;
  return {
    ...projectOptions,
    ...baseProject,
    displayName,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
    transform: {
      // SWC is many times faster than Babel, which only React Native's own syntax and the worklets need.
      '/node_modules/(@?firebase|@formatjs)/|/backend/(src|test)/.+\\.tsx?$': swcTransformer,
      '\\.m?[jt]sx?$': ['babel-jest', { ...babelOptions, presets: ['babel-preset-expo'] }],
      ...assetTransformers,
    },
    transformIgnorePatterns: [
      ...ignorePackagesExcept([...ES_MODULE_PACKAGES, ...NATIVE_SOURCE_PACKAGES, '@?firebase/']),
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: [...preset.setupFiles, '<rootDir>/frontend/test/support/setup-network.js'],
    setupFilesAfterEnv: ['<rootDir>/frontend/test/support/setup-native-modules.js'],
  };
}

const NATIVE_TEST_FILES = ['<rootDir>/frontend/test/**/*.test.{ts,tsx}'];

module.exports = {
  testTimeout: 90_000,
  // An attached run shares the machine with `npm run dev`.
  maxWorkers: process.env.CHAIRDAY_ATTACH === '1' ? 1 : 2,
  // A worker keeps each native test file's modules, and would otherwise grow to Node's heap limit.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...createNodeProject('unit', ['<rootDir>/{domain/src,backend/src,dev}/**/*.test.{ts,tsx}']),
      testPathIgnorePatterns: ['<rootDir>/dev/test/'],
    },
    createNativeProject('unit-native', iosPreset, ['<rootDir>/frontend/src/**/*.test.{ts,tsx}']),
    createNodeProject('backend', ['<rootDir>/backend/test/**/*.test.{ts,tsx}']),
    createNativeProject('ios', iosPreset, NATIVE_TEST_FILES),
    createNativeProject('android', androidPreset, NATIVE_TEST_FILES),
    {
      ...createNodeProject('browser', ['<rootDir>/dev/test/**/*.test.ts']),
      setupFilesAfterEnv: ['<rootDir>/dev/test/support/setup.ts'],
    },
  ],
};
