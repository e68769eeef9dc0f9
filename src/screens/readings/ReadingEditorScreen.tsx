import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';

import { BloodPressureEditor } from './BloodPressureEditor';
import { BmiEditor } from './BmiEditor';
import { GlucoseEditor } from './GlucoseEditor';
import { PulseEditor } from './PulseEditor';

export function ReadingEditorScreen({ route }: ScreenProps<'ReadingEditor'>): ReactElement {
  const { metric, reading } = route.params;
  // A second tap during the transition can replace the params, and a form reads them only once.
  const key = reading?.id;
  switch (metric) {
    case 'bloodPressure':
      return <BloodPressureEditor key={key} reading={reading} />;
    case 'pulse':
      return <PulseEditor key={key} reading={reading} />;
    case 'glucose':
      return <GlucoseEditor key={key} reading={reading} />;
    case 'bmi':
      return <BmiEditor key={key} reading={reading} />;
  }
}
