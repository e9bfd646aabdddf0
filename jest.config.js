const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  'lucide-react-native',
  // These publish only ES modules, or select them under the react-native export condition.
  '@exodus/bytes',
  '@reduxjs/toolkit',
  'arktype',
  'diff',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'fflate',
  'htmlparser2',
  'immer',
  'kysely',
  'lzma1',
  'react-redux',
  'rrule-temporal',
  'temporal-',
  'uuid',
  'yaml',
];

async function createProject(platform) {
  const { default: preset } = await import(`jest-expo/${platform}/jest-preset.js`);
  const { passWithNoTests, watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    displayName: platform,
    roots: ['<rootDir>/apps/mobile/src', '<rootDir>/test/native'],
    resolver: 'react-native-reanimated/jest/resolver',
    // lzma1 has only an "import" export condition, which Jest does not resolve.
    moduleNameMapper: { ...preset.moduleNameMapper, '^lzma1$': '<rootDir>/node_modules/lzma1/lib/index.js' },
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

export default {
  projects: [await createProject('ios'), await createProject('android')],
  // On a cold cache, the first test of a worker transforms the whole app.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
};
