const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
config.resolver.blockList.push(/[\\/]\.venv[\\/]/);

module.exports = config;
