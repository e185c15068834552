import { useMemo } from 'react';

import type { ApiConnection } from '@/api/client';
import { useSessionStore } from '@/features/auth/session-store';
import { useServices } from '@/services';

/** Returns the first argument of every endpoint function. Its identity is stable per session. */
export function useApi(): ApiConnection {
  const { api: transport } = useServices();
  const token = useSessionStore((state) => state.session?.token);
  const expireSession = useSessionStore((state) => state.expireSession);

  return useMemo(
    () => ({ transport, token, onUnauthenticated: () => expireSession(token) }),
    [transport, token, expireSession],
  );
}
