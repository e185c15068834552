import { createApiTransport, requireHttpsUrl } from '@/services/device/api-transport';

describe('requireHttpsUrl', () => {
  test('accepts an https URL', () => {
    expect(requireHttpsUrl('https://api.example.com')).toBe('https://api.example.com');
  });

  test.each(['http://api.example.com', 'api.example.com', '', undefined])('rejects %p', (url) => {
    expect(() => requireHttpsUrl(url)).toThrow('EXPO_PUBLIC_API_URL');
  });
});

describe('createApiTransport', () => {
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn() };
  const WebSocketMock = jest.fn();

  beforeEach(() => {
    Object.assign(globalThis, { WebSocket: WebSocketMock });
  });

  test('removes a trailing slash from the base URL', () => {
    expect(createApiTransport('https://api.example.com/').baseUrl).toBe('https://api.example.com');
  });

  test('opens an encrypted socket for an https server', () => {
    createApiTransport('https://api.example.com').openSocket('/scans/progress', listeners);

    expect(WebSocketMock).toHaveBeenCalledWith('wss://api.example.com/scans/progress');
  });

  test('passes the data of a socket message to the listener', () => {
    createApiTransport('https://api.example.com').openSocket('/scans/progress', listeners);

    WebSocketMock.mock.instances[0].onmessage({ data: '{"type":"ready"}' });

    expect(listeners.onMessage).toHaveBeenCalledWith('{"type":"ready"}');
  });
});
