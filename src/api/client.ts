import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from '@/api/errors';
import type { paths } from '@/api/schema';
import type { Schemas } from '@/api/types';
import { runWithTimeout } from '@/lib/timeout';
import type { ApiTransport } from '@/services';

export const REQUEST_TIMEOUT_MS = 30_000;

export interface ApiConnection {
  transport: ApiTransport;
  token?: string;
  /** Called when the server rejects `token`. */
  onUnauthenticated?: () => void;
}

interface Outcome<Data> {
  data?: Data;
  /** Partial, because a proxy in front of the API can answer with any body. */
  error?: Partial<Schemas['ErrorResponse']>;
  response: Response;
}

/** Runs one request and returns its response body. Every failure rejects with an `ApiError`. */
export async function sendRequest<Data>(
  { transport, token, onUnauthenticated }: ApiConnection,
  request: (client: Client<paths>) => Promise<Outcome<Data>>,
  signal?: AbortSignal,
): Promise<Data> {
  async function fetchOutcome(requestSignal: AbortSignal): Promise<Outcome<Data>> {
    const client = createClient<paths>({
      baseUrl: transport.baseUrl,
      fetch: transport.fetch,
      headers: { Authorization: token && `Bearer ${token}` },
      signal: requestSignal,
    });
    try {
      return await request(client);
    } catch (error) {
      throw new ApiError(requestSignal.aborted ? 'timeout' : 'network_error', String(error));
    }
  }

  const outcome = await runWithTimeout(REQUEST_TIMEOUT_MS, fetchOutcome, signal);
  if (isSuccessful(outcome)) {
    return outcome.data;
  }
  const { code = 'internal_error', message, field } = outcome.error ?? {};
  if (code === 'unauthenticated') {
    onUnauthenticated?.();
  }
  throw new ApiError(code, message ?? `HTTP status ${outcome.response.status}`, field);
}

function isSuccessful<Data>(outcome: Outcome<Data>): outcome is Outcome<Data> & { data: Data } {
  return outcome.response.ok;
}
