import { type ReactElement, useState } from 'react';

import { useScan } from '@/api/queries';
import type { ScanDetail } from '@/api/types';
import { ScanPlaceholder } from '@/components/scan-placeholder';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { VerdictActions } from '@/features/verdict/components/verdict-actions';
import { VerdictDetails } from '@/features/verdict/components/verdict-details';
import { useVerdictFeedback } from '@/features/verdict/hooks/use-verdict-feedback';
import { useChooseSide, useChosenSide } from '@/hooks/use-chosen-side';
import { formatLocation } from '@/lib/location';
import type { RootScreenProps } from '@/navigation/routes';

export function VerdictPage({ navigation, route }: RootScreenProps<'Verdict'>): ReactElement {
  const { scanId, isReadOnly } = route.params;
  const scanQuery = useScan(scanId);
  const scan = scanQuery.data;
  const Content = isReadOnly ? ReadOnlyVerdict : EditableVerdict;

  return (
    <Screen
      footer={scan && !isReadOnly && <VerdictActions scan={scan} />}
      header={
        <ScreenHeader
          action={{ label: 'Done', onPress: () => navigation.popToTop() }}
          title={(scan && formatLocation(scan)) ?? 'Verdict'}
        />
      }
    >
      {scan ? <Content key={scan.id} scan={scan} /> : <ScanPlaceholder query={scanQuery} />}
    </Screen>
  );
}

function EditableVerdict({ scan }: { scan: ScanDetail }): ReactElement {
  const side = useChosenSide(scan);
  const chooseSide = useChooseSide();
  useVerdictFeedback(scan, side);

  return (
    <VerdictDetails
      isReadOnly={false}
      onSelectSide={(selectedSide) => chooseSide(scan.id, selectedSide)}
      scan={scan}
      side={side}
    />
  );
}

/** Viewing the other side here does not change the side on which the car is saved. */
function ReadOnlyVerdict({ scan }: { scan: ScanDetail }): ReactElement {
  const [side, setSide] = useState(useChosenSide(scan));

  return <VerdictDetails isReadOnly onSelectSide={setSide} scan={scan} side={side} />;
}
