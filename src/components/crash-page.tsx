import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Screen } from '@/components/screen';
import { StateView } from '@/components/state-view';
import { useServices } from '@/services';

export function CrashPage({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { lifecycle } = useServices();
  // After an error during launch, the splash screen still covers this page.
  useEffect(() => lifecycle.hideSplashScreen(), [lifecycle]);

  return (
    <Screen>
      <StateView
        action={{ label: 'Restart', onPress: resetErrorBoundary }}
        icon="construct"
        message="Your scans and reminders are safe. Restart to carry on."
        title="Curbsight hit a problem"
        tone="danger"
      />
    </Screen>
  );
}
