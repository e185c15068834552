const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Returns the config of a development entry point, which shares the repository's code. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = ['dev', 'node_modules', 'src'].map((directory) =>
    path.join(__dirname, '..', directory),
  );
  return config;
}

module.exports = { createMetroConfig };
