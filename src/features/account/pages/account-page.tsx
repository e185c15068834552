import type { ReactElement } from 'react';

import { useUser } from '@/api/queries';
import { ChipGroup, type ChipOption } from '@/components/chip-group';
import { Disclaimer } from '@/components/disclaimer';
import { LegalLinks } from '@/components/legal-links';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Section } from '@/components/section';
import { AccountActions } from '@/features/account/components/account-actions';
import { ProfileCard } from '@/features/account/components/profile-card';
import { formatZones } from '@/features/account/lib/permit-zones';
import { type Appearance, useAppearance } from '@/hooks/use-appearance';
import { useRootNavigation } from '@/navigation/routes';

const APPEARANCE_OPTIONS: ChipOption<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AccountPage(): ReactElement {
  const navigation = useRootNavigation();
  const user = useUser().data;
  const { appearance, setAppearance } = useAppearance();

  return (
    <Screen header={<ScreenHeader isLarge title="Account" />}>
      <ProfileCard />
      <Section title="Parking">
        <ListGroup>
          <ListRow
            icon="id-card"
            onPress={() => navigation.navigate('Permits')}
            subtitle={user && formatZones(user.permitZones)}
            title="My permits"
          />
        </ListGroup>
      </Section>
      <Section title="Appearance">
        <ChipGroup
          label="Appearance"
          onSelect={setAppearance}
          options={APPEARANCE_OPTIONS}
          selectedValue={appearance}
        />
      </Section>
      <Section title="Manage">
        <AccountActions />
      </Section>
      <LegalLinks />
      <Disclaimer />
    </Screen>
  );
}
