import {
  type ComponentType,
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { createStore, type StateCreator, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

import { useRequiredContext } from '@/hooks/use-required-context';
import { useServices } from '@/services';

/**
 * Defines a zustand store that is saved in `services.storage`. Returns a provider, which renders
 * its children once the saved state is loaded, and a hook that returns the store.
 *
 * Increase `version` and add `migrate` whenever the saved shape changes.
 */
export function definePersistedStore<State>(
  options: Omit<PersistOptions<State, Partial<State>>, 'storage'> & { version: number },
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
): [ComponentType<PropsWithChildren>, () => StoreApi<State>] {
  const StoreContext = createContext<StoreApi<State> | null>(null);

  function StoreProvider({ children }: PropsWithChildren): ReactElement | null {
    const { crashReporter, storage } = useServices();
    const [isHydrated, setIsHydrated] = useState(false);
    const [store] = useState(() =>
      createStore<State>()(
        persist(initializer, {
          ...options,
          storage: createJSONStorage(() => storage),
          skipHydration: true,
          onRehydrateStorage: () => (_state, error) => {
            if (error) {
              crashReporter.reportError(error);
            }
            setIsHydrated(true);
          },
        }),
      ),
    );

    useEffect(() => {
      void store.persist.rehydrate();
    }, [store]);

    return isHydrated ? <StoreContext value={store}>{children}</StoreContext> : null;
  }

  function useStoreApi(): StoreApi<State> {
    return useRequiredContext(StoreContext, `"${options.name}" store provider`);
  }

  return [StoreProvider, useStoreApi];
}
