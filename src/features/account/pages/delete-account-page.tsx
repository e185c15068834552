import { type ReactElement, useState } from 'react';

import { describeError } from '@/api/errors';
import { useUser } from '@/api/queries';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { TextField } from '@/components/text-field';
import { STORE_NAMES } from '@/constants/stores';
import { useDeleteAccount } from '@/features/account/hooks/use-delete-account';
import { isBillingActive } from '@/features/account/lib/subscription-text';
import { useOpenStore } from '@/features/paywall/hooks/use-open-store';
import type { RootScreenProps } from '@/navigation/routes';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountPage({ navigation }: RootScreenProps<'DeleteAccount'>): ReactElement {
  const openStore = useOpenStore();
  const subscription = useUser().data?.subscription;
  const { mutate: deleteAccount, error, isPending } = useDeleteAccount();
  const [text, setText] = useState('');

  return (
    <Screen
      footer={
        <>
          <TextField
            autoCapitalize="characters"
            autoCorrect={false}
            errorMessage={error && `Account not deleted. ${describeError(error)}`}
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            onChangeText={setText}
            returnKeyType="done"
            value={text}
          />
          <Button
            isBusy={isPending}
            isDisabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
            label="Delete my account"
            onPress={deleteAccount}
            variant="destructive"
          />
        </>
      }
      header={
        <ScreenHeader
          action={{ label: 'Cancel', isDisabled: isPending, onPress: () => navigation.goBack() }}
          title="Delete account"
        />
      }
    >
      {subscription && isBillingActive(subscription) && (
        <Banner
          action={{ label: 'Manage', onPress: () => openStore(subscription) }}
          icon="card"
          message={`Cancel in ${STORE_NAMES[subscription.store]} first.`}
          title="Billing won’t stop"
          tone="warning"
        />
      )}
      <StateView
        icon="trash"
        message="All your scans, photos, permits and reminders will be deleted."
        title="This can’t be undone"
        tone="danger"
      />
    </Screen>
  );
}
