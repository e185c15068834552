// Runs the server and both Metro servers until one of them exits, or until Ctrl-C.

const { networkInterfaces } = require('node:os');

const { concurrently } = require('concurrently');
const { renderUnicodeCompact } = require('uqr');

const { EXPO_ENVIRONMENT } = require('./expo-environment');

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

function printAddresses() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const metroUrl = `http://${lanInterface?.address ?? 'localhost'}:${PHONE_PORT}`;
  const launchUrl = `exp+curbsight://expo-development-client/?url=${encodeURIComponent(metroUrl)}`;
  console.log(renderUnicodeCompact(launchUrl));
  console.log(`Phone:   scan the QR code, or enter ${metroUrl} in a development build`);
  console.log(`Preview: http://localhost:${PREVIEW_PORT}\n`);
}

printAddresses();
concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server' },
    {
      name: 'phone',
      command: `expo start dev --dev-client --port ${PHONE_PORT}`,
      env: EXPO_ENVIRONMENT,
    },
    {
      name: 'preview',
      command: `expo start dev/preview --web --port ${PREVIEW_PORT}`,
      env: EXPO_ENVIRONMENT,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
).result.catch(() => {
  process.exitCode = 1;
});
