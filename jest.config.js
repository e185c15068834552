// The fake phone's time zone, which has daylight-saving changes.
process.env.TZ = 'America/New_York';

module.exports = {
  // The first test of a file also loads React Native and the whole app.
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    clearMocks: true,
    moduleNameMapper: {
      // As in Metro: Babel can create this component's worklets only from its source.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  })),
};
