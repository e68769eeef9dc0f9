import type { ReactElement } from 'react';

import { useActivePlan } from '../../components/monitoring/useActivePlan';

import { ActiveWeek } from './ActiveWeek';
import { WeekSetup } from './WeekSetup';

export function GuidedWeekScreen(): ReactElement {
  const activePlan = useActivePlan();
  return activePlan ? <ActiveWeek activePlan={activePlan} /> : <WeekSetup />;
}
