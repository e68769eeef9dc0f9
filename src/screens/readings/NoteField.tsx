import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/common/TextField';
import { MAX_NOTE_LENGTH } from '../../domain/readings/types';

import type { DetailsForm } from './useReadingForm';

/** The character count appears from this length on. */
const MIN_COUNTED_LENGTH = 400;

export function NoteField({ form }: { form: DetailsForm }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'note' });
  const { length } = field.value;
  const max = MAX_NOTE_LENGTH;
  return (
    <TextField
      label={t('forms.note')}
      placeholder={t('forms.notePlaceholder')}
      hint={length >= MIN_COUNTED_LENGTH ? t('forms.noteLength', { length, max }) : undefined}
      error={fieldState.error && t('forms.error.note', { max })}
      maxLength={max}
      multiline
      value={field.value}
      onChangeText={field.onChange}
    />
  );
}
