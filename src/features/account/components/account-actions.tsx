import { type ReactElement, useState } from 'react';

import { useUser } from '@/api/queries';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { STORE_NAMES } from '@/constants/stores';
import { useSignOut } from '@/features/account/hooks/use-sign-out';
import { isBillingActive } from '@/features/account/lib/subscription-text';
import { useOpenStore } from '@/features/paywall/hooks/use-open-store';
import { useRootNavigation } from '@/navigation/routes';

export function AccountActions(): ReactElement {
  const navigation = useRootNavigation();
  const openStore = useOpenStore();
  const signOut = useSignOut();
  const subscription = useUser().data?.subscription;
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <ListGroup>
        {subscription && subscription.status !== 'expired' && (
          <ListRow
            icon="card"
            onPress={() => openStore(subscription)}
            subtitle={`Opens ${STORE_NAMES[subscription.store]}`}
            title={isBillingActive(subscription) ? 'Cancel subscription' : 'Renew subscription'}
            tone="neutral"
            trailing={<Icon color="neutral" name="open-outline" size={18} />}
          />
        )}
        <ListRow
          icon="log-out"
          onPress={() => setIsConfirmingSignOut(true)}
          title="Sign out"
          tone="neutral"
        />
        <ListRow
          icon="trash"
          onPress={() => navigation.navigate('DeleteAccount')}
          title="Delete account"
          titleColor="danger"
          tone="danger"
        />
      </ListGroup>
      {isConfirmingSignOut && (
        <ConfirmSheet
          confirmAction={{ label: 'Yes, sign out', onPress: signOut }}
          message="Any reminders on this phone will be canceled. Your scans stay in your account."
          onDismiss={() => setIsConfirmingSignOut(false)}
          title="Sign out?"
        />
      )}
    </>
  );
}
