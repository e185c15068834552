import type { ReactElement } from 'react';

import type { RuleKind, ScanDetail } from '@/api/types';
import type { IconName } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import type { Tone } from '@/constants/design';
import { PanelRow } from '@/features/verdict/components/panel-row';
import { getRuleStatus } from '@/features/verdict/lib/rule-status';
import {
  formatRuleTitle,
  formatRuleWindow,
  listRuleExceptions,
} from '@/features/verdict/lib/rule-text';
import { SIDE_LABELS } from '@/lib/sides';
import { useServices } from '@/services';

const KIND_STYLES: Record<RuleKind, { icon: IconName; tone: Tone }> = {
  no_parking: { icon: 'ban', tone: 'danger' },
  no_stopping: { icon: 'hand-left', tone: 'danger' },
  tow_away: { icon: 'warning', tone: 'danger' },
  street_cleaning: { icon: 'water', tone: 'danger' },
  loading: { icon: 'cube', tone: 'danger' },
  permit: { icon: 'id-card', tone: 'warning' },
  time_limit: { icon: 'hourglass', tone: 'warning' },
  meter: { icon: 'card', tone: 'accent' },
  other: { icon: 'information-circle', tone: 'neutral' },
};

export function RuleList({ scan, now }: { scan: ScanDetail; now: Date }): ReactElement {
  const uses24HourClock = useServices().locale.uses24HourClock();

  return (
    <ListGroup>
      {scan.unreadPanels.map((panel, index) => (
        <PanelRow
          badge={{ label: 'Check', tone: 'warning' }}
          details={['It may change the verdict. Read it yourself.']}
          icon="eye-off"
          key={index}
          panel={panel}
          scanId={scan.id}
          title="Unread sign"
          tone="warning"
        />
      ))}
      {scan.rules.map((rule) => {
        const { icon, tone } = KIND_STYLES[rule.kind];
        const { label, isHighlighted } = getRuleStatus(rule, scan, now);
        return (
          <PanelRow
            badge={{ label, tone: isHighlighted ? tone : 'neutral' }}
            details={[
              `${formatRuleWindow(rule, uses24HourClock)} · ${SIDE_LABELS[rule.side]}`,
              ...listRuleExceptions(rule),
            ]}
            icon={icon}
            key={rule.id}
            panel={rule}
            scanId={scan.id}
            title={formatRuleTitle(rule)}
            tone={tone}
          />
        );
      })}
    </ListGroup>
  );
}
