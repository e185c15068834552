import type { ReactElement } from 'react';

import { useUser } from '@/api/queries';
import { RequestErrorView } from '@/components/request-error-view';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton } from '@/components/skeleton';
import { Radius } from '@/constants/design';
import { PermitEditor } from '@/features/account/components/permit-editor';
import type { RootScreenProps } from '@/navigation/routes';

export function PermitsPage({ navigation }: RootScreenProps<'Permits'>): ReactElement {
  const { data: user, error, isPending, refetch } = useUser();

  return (
    <Screen
      header={
        <ScreenHeader
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
          title="My permits"
        />
      }
    >
      {user && <PermitEditor zones={user.permitZones} />}
      {!user && error && <RequestErrorView error={error} onRetry={() => void refetch()} />}
      {isPending && <Skeleton borderRadius={Radius.card} height={160} />}
    </Screen>
  );
}
