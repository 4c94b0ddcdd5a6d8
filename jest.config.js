const preset = require('@react-native/jest-preset');

// Dependencies that ship ES modules or untranspiled React Native source.
const transformedPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@gorhom',
  '@reduxjs',
  'gifted-charts-core',
  'react-redux',
  'immer',
  'lucide-react-native',
  'nanoid',
  'uuid',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  'text-readability',
  'syllable',
];

const createProject = platform => ({
  ...preset,
  displayName: platform,
  haste: { ...preset.haste, defaultPlatform: platform },
  testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'],
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${transformedPackages.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
};
