/** `npm run dev` starts the server on the same host as Metro. */
export function getServerUrl(metroHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHostname}:8000`;
}
