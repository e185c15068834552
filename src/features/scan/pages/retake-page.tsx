import type { ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { RetakeButton } from '@/features/scan/components/retake-button';
import type { RootScreenProps } from '@/navigation/routes';

export function RetakePage({ navigation }: RootScreenProps<'Retake'>): ReactElement {
  const closeAction = { label: 'Close', onPress: () => navigation.goBack() };
  return (
    <Screen
      footer={<RetakeButton />}
      header={<ScreenHeader action={closeAction} title="No verdict" />}
    >
      <StateView
        icon="eye-off"
        message="This photo didn’t use a scan."
        title="We couldn’t read the sign"
        tone="warning"
      >
        <ListGroup>
          <ListRow icon="scan" subtitle="Keep every sign in the frame" title="Get closer" />
          <ListRow icon="phone-portrait" subtitle="Hold the phone steady" title="Face the signs" />
          <ListRow
            icon="flashlight"
            subtitle="By day, step out of glare"
            title="Use the torch at night"
          />
        </ListGroup>
      </StateView>
    </Screen>
  );
}
