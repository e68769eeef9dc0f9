import type { ReactElement } from 'react';

import type { SessionKey } from '../../domain/monitoring/types';
import { GuidedWeekResultScreen } from '../../screens/monitoring/GuidedWeekResultScreen';
import { GuidedWeekScreen } from '../../screens/monitoring/GuidedWeekScreen';
import { MeasurementSessionScreen } from '../../screens/monitoring/session/MeasurementSessionScreen';
import { Stack } from '../stack';

export type MonitoringRoutes = {
  /** The active week, or the start of a new one. */
  GuidedWeek: undefined;
  GuidedWeekResult: { planId: string };
  MeasurementSession: { planId: string } & SessionKey;
};

export function renderMonitoringScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="GuidedWeek" component={GuidedWeekScreen} />
      <Stack.Screen name="GuidedWeekResult" component={GuidedWeekResultScreen} />
      <Stack.Screen name="MeasurementSession" component={MeasurementSessionScreen} />
    </>
  );
}
