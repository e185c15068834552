/** Runs the Expo CLI in offline mode, without an Expo account, telemetry or browser windows. */
exports.EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
