import type { Unsubscribe } from './types';

export interface Network {
  /** Calls `listener` with the current state soon after subscribing, then on each change. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (data: string) => void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface ApiTransport {
  /** Has no trailing slash. */
  baseUrl: string;
  /** Rejects with a plain `Error` both offline and on abort: check `signal.aborted`. */
  fetch: (request: Request) => Promise<Response>;
  /** Opens a WebSocket at `path` under `baseUrl`. If the connection fails, no listener is called. */
  openSocket(path: string, listeners: SocketListeners): Socket;
}
