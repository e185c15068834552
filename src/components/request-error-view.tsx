import type { ReactElement } from 'react';

import { isConnectionError } from '@/api/errors';
import { StateView } from '@/components/state-view';

interface RequestErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

/** For a screen whose request failed and which has no cached data to show. */
export function RequestErrorView({ error, onRetry }: RequestErrorViewProps): ReactElement {
  const action = { label: 'Try again', onPress: onRetry };
  return isConnectionError(error) ? (
    <StateView
      action={action}
      icon="cloud-offline"
      message="Check your connection, then try again."
      title="You’re offline"
      tone="neutral"
    />
  ) : (
    <StateView
      action={action}
      icon="alert-circle"
      message="The problem is on our side. Try again in a moment."
      title="Something went wrong"
      tone="danger"
    />
  );
}
