import type { ApiTransport } from '../network';

/** Sessions, photos and locations must not travel unencrypted in a release build. */
export function requireHttpsUrl(url: string | undefined): string {
  if (!url?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with "https://", but is "${url ?? ''}".`);
  }
  return url;
}

export function createApiTransport(url: string): ApiTransport {
  const baseUrl = url.replace(/\/+$/, '');
  return {
    baseUrl,
    fetch: (request) => fetch(request),
    openSocket: (path, { onOpen, onMessage }) => {
      const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + path);
      socket.onopen = onOpen;
      socket.onmessage = (event) => onMessage(String(event.data));
      return socket;
    },
  };
}
