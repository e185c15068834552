import type { ApiTransport, Socket, SocketListeners } from '@/services';

import { Backend } from './backend';
import { RouteError } from './errors';
import { HANDLERS } from './routes';
import type { Route, Schemas } from './types';

const SCAN_ID_PATTERN = /(?<=^\/scans\/)[^/]+/;

/** Runs before a route's handler, and can delay the request or throw. */
type Interceptor = (route: Route) => Promise<void> | undefined;

function isRoute(name: string): name is Route {
  return name in HANDLERS;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('fetch failed: request aborted.')));
  });
}

function buildResponse(route: Route, body: object | void): Response {
  if (body === undefined) {
    return new Response(null, { status: 204 });
  }
  if (body instanceof Blob) {
    return new Response(body);
  }
  const isAccepted = route === 'POST /scans' && 'status' in body && body.status === 'analyzing';
  return Response.json(body, { status: isAccepted ? 202 : 200 });
}

/** A stand-in for the server. It returns canned readings, and can be made slow or failing. */
export class InMemoryApi extends Backend implements ApiTransport {
  readonly baseUrl = 'https://api.curbsight.test';
  /** The route of each received request, oldest first. */
  readonly receivedRoutes: Route[] = [];
  private readonly interceptors = new Set<Interceptor>();
  private readonly sockets = new Set<SocketListeners>();

  fetch = (request: Request): Promise<Response> =>
    Promise.race([this.handleRequest(request), rejectOnAbort(request.signal)]);

  openSocket(_path: string, listeners: SocketListeners): Socket {
    const readyMessage: Schemas['ProgressReady'] = { type: 'ready' };
    void Promise.resolve().then(listeners.onOpen);
    return {
      send: () => {
        this.sockets.add(listeners);
        listeners.onMessage(JSON.stringify(readyMessage));
      },
      close: () => this.sockets.delete(listeners),
    };
  }

  publishProgress(scanId: string, stage: Schemas['ScanStage']): void {
    const event: Schemas['ProgressEvent'] = { type: 'progress', scanId, stage };
    this.sockets.forEach(({ onMessage }) => onMessage(JSON.stringify(event)));
  }

  /** Answers `route` with the error `code` until the returned function is called. */
  failRequests(route: Route | '*', code: Schemas['ErrorCode'] = 'internal_error'): () => void {
    return this.interceptRequests(route, () => Promise.reject(new RouteError(code)));
  }

  /** Rejects `route` as an unreachable server does, until the returned function is called. */
  dropRequests(route: Route | '*'): () => void {
    return this.interceptRequests(route, () =>
      Promise.reject(new Error('fetch failed: connection refused.')),
    );
  }

  /** Delays `route` until the returned function is called. An aborted request still takes effect. */
  delayRequests(route: Route | '*', delayMs: number): () => void {
    return this.interceptRequests(
      route,
      () => new Promise((resolve) => setTimeout(resolve, delayMs)),
    );
  }

  private interceptRequests(selectedRoute: Route | '*', action: () => Promise<void>): () => void {
    const interceptor: Interceptor = (route) =>
      selectedRoute === '*' || selectedRoute === route ? action() : undefined;
    this.interceptors.add(interceptor);
    return () => this.interceptors.delete(interceptor);
  }

  private async handleRequest(request: Request): Promise<Response> {
    const { pathname } = new URL(request.url);
    const route = `${request.method} ${pathname.replace(SCAN_ID_PATTERN, '{id}')}`;
    if (!isRoute(route)) {
      return new RouteError('not_found').toResponse();
    }
    this.receivedRoutes.push(route);
    try {
      for (const interceptor of [...this.interceptors]) {
        await interceptor(route);
      }
      const body = await HANDLERS[route]({
        backend: this,
        request,
        scanId: SCAN_ID_PATTERN.exec(pathname)?.[0] ?? '',
        token: request.headers.get('Authorization')?.replace('Bearer ', '') ?? '',
      });
      return buildResponse(route, body);
    } catch (error) {
      if (error instanceof RouteError) {
        return error.toResponse();
      }
      throw error;
    }
  }
}
