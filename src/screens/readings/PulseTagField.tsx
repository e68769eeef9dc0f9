import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PulseValues } from '../../domain/readings/forms/pulseForm';
import { PULSE_TAGS } from '../../domain/readings/types';
import type { SchemaForm } from '../../hooks/useSchemaForm';

import { ChoiceField } from './ChoiceField';

export function PulseTagField<TOutput>({
  form,
}: {
  form: SchemaForm<PulseValues, TOutput>;
}): ReactElement {
  const { t } = useTranslation();
  const tags = PULSE_TAGS.map((value) => ({ value, label: t(`readings.tag.${value}`) }));
  return (
    <ChoiceField form={form} name="tag" label={t('forms.activity')} options={tags} isOptional />
  );
}
