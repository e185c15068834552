import type { ReactElement } from 'react';

import type { ScanRule } from '@/api/types';
import { AppText } from '@/components/app-text';
import type { BadgeProps } from '@/components/badge';
import type { IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import type { Tone } from '@/constants/design';
import { quoteSignText } from '@/features/verdict/lib/rule-text';
import { useRootNavigation } from '@/navigation/routes';

interface PanelRowProps {
  scanId: string;
  panel: Pick<ScanRule, 'box' | 'rawText'>;
  icon: IconName;
  tone: Tone;
  title: string;
  details: string[];
  badge: BadgeProps;
}

export function PanelRow({ scanId, panel, details, ...rowProps }: PanelRowProps): ReactElement {
  const navigation = useRootNavigation();
  const signText = quoteSignText(panel.rawText);

  return (
    <ListRow
      {...rowProps}
      accessibilityHint="Shows this sign in the photo"
      onPress={() =>
        navigation.navigate('Photo', { scanId, box: panel.box, title: rowProps.title, signText })
      }
      subtitle={details.join('\n')}
      trailing={false}
    >
      {signText && (
        <AppText color="neutral" variant="footnote">
          {signText}
        </AppText>
      )}
    </ListRow>
  );
}
