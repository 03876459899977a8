// Packages that publish untranspiled code or ES modules only.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@bam.tech',
  '@sentry',
  '@shopify/flash-list',
  'fractional-indexing',
  'lucide-react-native',
  'mobx',
  'standard-navigation',
];

const sharedConfig = {
  roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/common'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

export default {
  // With an empty cache, a test also transforms the modules that the app loads on demand.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.js'],
    },
    ...['ios', 'android'].map(platform => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/native/**/*.test.js'],
      transform: {'\\.mjs$': 'babel-jest'},
      setupFilesAfterEnv: ['<rootDir>/test/support/native_setup.js'],
    })),
  ],
};
