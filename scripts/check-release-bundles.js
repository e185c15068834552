// Exports the iOS and Android release bundles, and fails if they contain development code.

const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { EXPO_ENVIRONMENT } = require('./expo-environment');

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|tests)\//;

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

execSync(`expo export --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  env: { ...process.env, ...EXPO_ENVIRONMENT },
  stdio: 'inherit',
});

const { fileMetadata } = readOutputJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { sources } = readOutputJson(`${fileMetadata[platform].bundle}.map`);
  // Guards the next assertion against a change in the format of source paths.
  assert.ok(sources.includes('/src/app.tsx'), `The ${platform} source map lacks /src/app.tsx.`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, no development code`);
}
