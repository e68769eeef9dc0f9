import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { toTimestamp } from '../../domain/dates/timestamp';
import { createPulseSchema } from '../../domain/readings/forms/pulseForm';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

import { NoteField } from './NoteField';
import { PulseResultCard } from './PulseResultCard';
import { PulseScale } from './PulseScale';
import { PulseTagField } from './PulseTagField';
import { useReadingForm } from './useReadingForm';

export function PulseResultScreen({ route, navigation }: ScreenProps<'PulseResult'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { bpm, signalQuality } = route.params;
  const [measuredAt] = useState(() => toTimestamp(clock.getNow()));
  const form = useSchemaForm(createPulseSchema(route.params), () => ({
    bpm: String(bpm),
    tag: null,
  }));
  const tag = useWatch({ control: form.control, name: 'tag' });
  const { detailsForm, guard, save, isSaving } = useReadingForm({
    metric: 'pulse',
    form,
    resultMeasuredAt: measuredAt,
  });

  /** Discard and Measure again state the intent, so they ask only when a note would be lost. */
  function discardResult(navigate: () => void): void {
    if (detailsForm.formState.isDirty) navigate();
    else guard.exit(navigate);
  }

  return (
    <Screen
      header={<StackHeader title={t('forms.pulseResult.title')} exitStyle="close" />}
      footer={
        <Row wraps>
          <Button
            label={t('common.discard')}
            variant="secondary"
            isDisabled={isSaving}
            onPress={() => discardResult(() => navigation.goBack())}
            style={styles.discard}
          />
          <Button
            label={t('common.save')}
            onPress={save}
            isLoading={isSaving}
            style={styles.save}
          />
        </Row>
      }
    >
      {signalQuality === 'poor' && (
        <Notice
          tone="warning"
          title={t('forms.pulseResult.poorTitle')}
          message={t('forms.pulseResult.poorMessage')}
          isAnnounced
        >
          <Button
            label={t('forms.pulseResult.measureAgain')}
            icon="refresh"
            variant="secondary"
            size="small"
            onPress={() => discardResult(() => navigation.replace('PulseMeasure'))}
          />
        </Notice>
      )}
      <PulseResultCard bpm={bpm} signalQuality={signalQuality} measuredAt={measuredAt} />
      <PulseScale pulse={{ bpm, tag }} />
      <PulseTagField form={form} />
      <NoteField form={detailsForm} />
      <Text variant="caption">{t('common.wellnessOnly')}</Text>
      {guard.isAsking && (
        <ConfirmDialog
          title={t('forms.pulseResult.discardTitle')}
          message={t('forms.pulseResult.discardMessage', { bpm })}
          confirmLabel={t('common.discard')}
          cancelLabel={t('forms.pulseResult.keep')}
          isDestructive
          onConfirm={guard.confirmDiscard}
          onCancel={guard.cancelDiscard}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  discard: { flexGrow: 1 },
  save: { flexGrow: 3 },
});
