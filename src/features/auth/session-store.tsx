import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { QUERY_CACHE_STORAGE_KEY } from '@/api/query-persister';
import { useRequiredContext } from '@/hooks/use-required-context';
import { type Services, useServices } from '@/services';

const EMAIL_STORAGE_KEY = 'session-email';

export interface Session {
  token: string;
  /** In lower case. It identifies the owner of the data that the phone stores. */
  email: string;
}

export type SessionEndReason = 'signed_out' | 'account_deleted' | 'expired';

interface SessionState {
  session: Session | null;
  /** Lets Sign-in say why it is shown. */
  endReason: SessionEndReason | null;
  startSession: (session: Session) => Promise<void>;
  /** Returns to Sign-in, and deletes the token, the cached server data and the cached photos. */
  endSession: (reason: SessionEndReason) => Promise<void>;
  /** Does nothing unless `token` is the current one, since a response can outlive its session. */
  expireSession: (token: string | undefined) => void;
}

const SessionContext = createContext<StoreApi<SessionState> | null>(null);

/** Restores the session without the network, so that an offline launch stays signed in. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const [store, setStore] = useState<StoreApi<SessionState> | null>(null);

  useEffect(() => {
    void loadSession(services).then((session) => setStore(createSessionStore(services, session)));
  }, [services]);

  return store && <SessionContext value={store}>{children}</SessionContext>;
}

export function useSessionStoreApi(): StoreApi<SessionState> {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useSessionStore<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useSessionStoreApi(), selector);
}

/** For the screens behind Sign-in. They unmount with the session, so its value never changes. */
export function useSession(): Session {
  const store = useSessionStoreApi();
  const [session] = useState(store.getState().session);
  if (session === null) {
    throw new Error('useSession requires a signed-in user, but session is null');
  }
  return session;
}

export async function saveSession(services: Services, session: Session): Promise<void> {
  await services.tokenStorage.saveToken(session.token);
  await services.storage.setItem(EMAIL_STORAGE_KEY, session.email);
}

async function loadSession(services: Services): Promise<Session | null> {
  try {
    const [token, email] = await Promise.all([
      services.tokenStorage.getToken(),
      services.storage.getItem(EMAIL_STORAGE_KEY),
    ]);
    // The iOS keychain outlives an uninstall, so a token alone is not a session.
    return token !== null && email !== null ? { token, email } : null;
  } catch (error) {
    services.crashReporter.reportError(error);
    return null;
  }
}

async function deleteSession(services: Services): Promise<void> {
  try {
    await Promise.all([
      services.tokenStorage.deleteToken(),
      services.storage.removeItem(EMAIL_STORAGE_KEY),
      services.storage.removeItem(QUERY_CACHE_STORAGE_KEY),
      services.remoteImages.clearCache(),
    ]);
  } catch (error) {
    services.crashReporter.reportError(error);
  }
}

function createSessionStore(
  services: Services,
  restoredSession: Session | null,
): StoreApi<SessionState> {
  return createStore<SessionState>()((set, get) => ({
    session: restoredSession,
    endReason: null,
    startSession: async (session) => {
      await saveSession(services, session);
      set({ session, endReason: null });
    },
    endSession: async (endReason) => {
      set({ session: null, endReason });
      await deleteSession(services);
    },
    expireSession: (token) => {
      const { session, endSession } = get();
      if (session !== null && session.token === token) {
        void endSession('expired');
      }
    },
  }));
}
