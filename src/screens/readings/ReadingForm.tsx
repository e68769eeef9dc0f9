import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../../components/common/Button';
import { DiscardDialog } from '../../components/common/DiscardDialog';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import type { Metric } from '../../domain/readings/types';

import { MeasuredAtField } from './MeasuredAtField';
import { NoteField } from './NoteField';
import { useReadingForm } from './useReadingForm';
import type { FormSection, ReadingFormOptions } from './useReadingForm';

interface ReadingFormProps<TMetric extends Metric, TValues extends FieldValues> extends Pick<
  ReadingFormOptions<TMetric, TValues>,
  'metric' | 'form' | 'storedReading'
> {
  /** The value fields and their live preview, above the date and time. */
  children: ReactNode;
  /** Optional choices, below the date and time. */
  contextFields?: ReactNode;
  /** Says what the metric's categories mean. */
  footnote: string;
}

/** The frame of every add and edit form: header, date and time, note, Save and Delete. */
export function ReadingForm<TMetric extends Metric, TValues extends FieldValues>({
  children,
  contextFields,
  footnote,
  ...options
}: ReadingFormProps<TMetric, TValues>): ReactElement {
  const { t } = useTranslation();
  const metric: Metric = options.metric;
  const isEditing = options.storedReading !== undefined;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const detailsTop = useRef(0);

  async function revealError(section: FormSection): Promise<void> {
    // The scroll view moves by itself while the keyboard closes.
    await KeyboardController.dismiss();
    scrollRef.current?.scrollTo({ y: section === 'details' ? detailsTop.current : 0 });
  }

  const { detailsForm, guard, save, isSaving, deleteStoredReading } = useReadingForm({
    ...options,
    onInvalid: (section) => void revealError(section),
  });

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <StackHeader
          title={isEditing ? t(`forms.edit.${metric}`) : t(`readings.add.${metric}`)}
          exitStyle="close"
        />
      }
      footer={<Button label={t('common.save')} onPress={save} isLoading={isSaving} />}
    >
      {children}
      <View
        onLayout={(event) => {
          detailsTop.current = event.nativeEvent.layout.y;
        }}
      >
        <MeasuredAtField form={detailsForm} />
      </View>
      {contextFields}
      <NoteField form={detailsForm} />
      {isEditing && (
        <Button
          label={t('forms.deleteReading')}
          icon="trash-outline"
          variant="dangerOutline"
          onPress={deleteStoredReading}
        />
      )}
      <Text variant="caption">{footnote}</Text>
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
