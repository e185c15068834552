import { focusManager, onlineManager, QueryClient, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from 'react';

import { createQueryPersister } from '@/api/query-persister';
import { type Session, useSessionStoreApi } from '@/features/auth/session-store';
import { useServices } from '@/services';

/** Increase this when a response changes shape: a cache of another version is discarded. */
const CACHE_VERSION = 1;
const STALE_TIME_MS = 10_000;

/** Holds the server data of one session. Give it a new `key` for each session. */
export function QueryProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session | null }>): ReactElement {
  const { lifecycle, network, storage } = useServices();
  const sessionStore = useSessionStoreApi();
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() =>
    createQueryPersister(
      storage,
      () => session !== null && sessionStore.getState().session === session,
    ),
  );

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => network.subscribeToConnectivity(setOnline));
    focusManager.setEventListener((handleFocus) => lifecycle.subscribeToForeground(handleFocus));
  }, [lifecycle, network]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        buster: `${CACHE_VERSION}:${session?.email}`,
        maxAge: Infinity,
        // The default omits a query whose last refetch failed, which would empty the cache offline.
        dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
      }}
    >
      <AfterRestore>{children}</AfterRestore>
    </PersistQueryClientProvider>
  );
}

function AfterRestore({ children }: PropsWithChildren): ReactNode {
  return useIsRestoring() ? null : children;
}

function createQueryClient(): QueryClient {
  // Offline, a request fails at once instead of pausing, so that its screen can say so.
  const sharedOptions = { networkMode: 'always', gcTime: Infinity, retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: {
        ...sharedOptions,
        staleTime: STALE_TIME_MS,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      mutations: sharedOptions,
    },
  });
}
