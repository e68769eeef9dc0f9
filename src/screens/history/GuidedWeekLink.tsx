import type { ReactElement } from 'react';

import { ListCard } from '../../components/common/ListCard';
import { GuidedWeekRow } from '../../components/monitoring/GuidedWeekRow';

export function GuidedWeekLink(): ReactElement {
  return (
    <ListCard>
      <GuidedWeekRow />
    </ListCard>
  );
}
