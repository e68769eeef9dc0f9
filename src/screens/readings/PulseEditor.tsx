import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/common/Notice';
import { NumberInputGroup } from '../../components/readings/NumberInputGroup';
import type { NumberInputDefinition } from '../../components/readings/NumberInputGroup';
import { createPulseSchema } from '../../domain/readings/forms/pulseForm';
import type { PulseValues } from '../../domain/readings/forms/pulseForm';
import { ENTERED_PULSE_LIMITS } from '../../domain/readings/pulse';
import type { PulseReading } from '../../domain/readings/types';
import { useSchemaForm } from '../../hooks/useSchemaForm';

import { PulseScale } from './PulseScale';
import { PulseTagField } from './PulseTagField';
import { ReadingForm } from './ReadingForm';

export function PulseEditor({ reading }: { reading?: PulseReading }): ReactElement {
  const { t } = useTranslation();
  const schema = createPulseSchema(reading);
  const form = useSchemaForm(schema, () => ({
    bpm: String(reading?.bpm ?? ''),
    tag: reading?.tag ?? null,
  }));
  const pulse = schema.safeParse(useWatch({ control: form.control })).data ?? null;
  const becomesHandEntry = Boolean(reading?.signalQuality) && pulse?.signalQuality === null;

  const input: NumberInputDefinition<PulseValues> = {
    name: 'bpm',
    label: t('readings.metric.pulse'),
    caption: t('readings.unit.bpm'),
    characterCount: 3,
    integerLimits: ENTERED_PULSE_LIMITS,
    formatError: () => t('forms.error.pulse', { ...ENTERED_PULSE_LIMITS }),
  };

  return (
    <ReadingForm
      metric="pulse"
      form={form}
      storedReading={reading}
      footnote={t('forms.footnote.pulse')}
      contextFields={<PulseTagField form={form} />}
    >
      <NumberInputGroup form={form} inputs={[input]} autoFocusName={reading ? undefined : 'bpm'} />
      <PulseScale pulse={pulse} />
      {becomesHandEntry && <Notice tone="info" message={t('forms.cameraReadingChanged')} />}
    </ReadingForm>
  );
}
