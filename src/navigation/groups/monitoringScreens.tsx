import type { ReactElement } from 'react';

import { GuidedWeekScreen } from '../../screens/monitoring/GuidedWeekScreen';
import { Stack } from '../stack';

export type MonitoringRoutes = {
  GuidedWeek: { planId: string } | undefined;
};

export function renderMonitoringScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="GuidedWeek" component={GuidedWeekScreen} />
    </>
  );
}
