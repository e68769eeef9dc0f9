import type { ReactElement } from 'react';

import type { Metric, ReadingByMetric, SignalQuality } from '../../domain/readings/types';
import { PulseResultScreen } from '../../screens/readings/PulseResultScreen';
import { ReadingEditorScreen } from '../../screens/readings/ReadingEditorScreen';
import { Stack } from '../stack';

export type ReadingRoutes = {
  ReadingEditor: {
    [TMetric in Metric]: { metric: TMetric; reading?: ReadingByMetric[TMetric] };
  }[Metric];
  PulseResult: { bpm: number; signalQuality: SignalQuality; durationSec: number };
};

export function renderReadingScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="ReadingEditor" component={ReadingEditorScreen} />
      <Stack.Screen name="PulseResult" component={PulseResultScreen} />
    </>
  );
}
