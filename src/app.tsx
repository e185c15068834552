import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { QueryProvider } from '@/api/query-provider';
import { CrashPage } from '@/components/crash-page';
import { ThemeProvider } from '@/components/theme-provider';
import { ToastProvider } from '@/components/toast';
import { SessionProvider, useSessionStore } from '@/features/auth/session-store';
import { PendingPurchaseProvider } from '@/features/paywall/pending-purchase-store';
import { ReminderProvider } from '@/features/reminder/reminder-store';
import { PendingScanProvider } from '@/features/scan/pending-scan-store';
import { AppearanceProvider } from '@/hooks/use-appearance';
import { SideProvider } from '@/hooks/use-chosen-side';
import { Navigation } from '@/navigation/navigation';
import { type Services, ServicesProvider } from '@/services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <GestureHandlerRootView>
        <services.SafeAreaProvider>
          <AppearanceProvider>
            <ThemeProvider>
              <ErrorBoundary
                FallbackComponent={CrashPage}
                onError={(error) => services.crashReporter.reportError(error)}
              >
                <StoreProviders>
                  <SessionScope />
                </StoreProviders>
              </ErrorBoundary>
            </ThemeProvider>
          </AppearanceProvider>
        </services.SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}

/** The stores that outlive a session. */
function StoreProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <PendingScanProvider>
      <PendingPurchaseProvider>
        <ReminderProvider>
          <SideProvider>
            <SessionProvider>{children}</SessionProvider>
          </SideProvider>
        </ReminderProvider>
      </PendingPurchaseProvider>
    </PendingScanProvider>
  );
}

/** Remounts for each session, so that no cache, toast or screen passes to the next account. */
function SessionScope(): ReactElement {
  const session = useSessionStore((state) => state.session);
  return (
    <QueryProvider key={session?.token} session={session}>
      <ToastProvider>
        <Navigation isSignedIn={session !== null} />
      </ToastProvider>
    </QueryProvider>
  );
}
