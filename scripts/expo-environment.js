/** Runs the Expo CLI without an Expo account, network access, prompts or browser windows. */
exports.EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
