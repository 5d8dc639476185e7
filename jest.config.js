const expoPreset = require('jest-expo/jest-preset');

// UTC hides date errors, so tests run in a time zone with daylight saving time.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/London';

const [expoIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
const UNTRANSPILED_PACKAGES = ['@shopify/flash-list', '@gorhom'];

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [transformer, transformOptions] = expoPreset.transform[SOURCE_PATTERN];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  transform: {
    // The app's own code is tested as it is shipped: through the React Compiler.
    '^(?!.*node_modules).*\\.tsx?$': [
      transformer,
      { ...transformOptions, caller: { ...transformOptions.caller, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    expoIgnorePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ...otherIgnorePatterns,
  ],
  modulePathIgnorePatterns: ['/dist/_expo/'],
  testTimeout: 120_000,
  // Jest warns about a worker that takes over 500 ms to exit, and that time grows with its heap.
  workerIdleMemoryLimit: '700MB',
};
