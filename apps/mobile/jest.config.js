const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'kysely',
  'jotai',
  'jose',
];

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
    testEnvironment: '<rootDir>/test/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { configFile: require.resolve('./babel.config.js'), caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// Tests that mount the app. Those of the services alone run on Vitest: see vitest.config.mts.
module.exports = {
  projects: [
    createProject('ios', ['acceptance', 'platform', 'screens']),
    createProject('android', ['acceptance', 'platform']),
  ],
  // The default leaves one core free, which on two cores is half of them.
  maxWorkers: '100%',
  globalSetup: '<rootDir>/test/support/start-server.ts',
  globalTeardown: '<rootDir>/test/support/stop-server.ts',
  testTimeout: 120_000,
};
