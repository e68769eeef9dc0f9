import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { DiscardDialog } from '../../components/common/DiscardDialog';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { useNotificationPermission } from '../../components/medications/useNotificationPermission';
import {
  createMedicationFormValues,
  MEDICATION_FORM_SCHEMA,
} from '../../domain/doses/medicationForm';
import { hasReminders } from '../../domain/doses/schedule';
import { useExitGuard } from '../../hooks/useExitGuard';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectMedications } from '../../store/selectors/medications';
import { deleteMedication, saveMedication } from '../../store/thunks/medications';

import { MedicationFields } from './MedicationFields';

export function MedicationEditorScreen({
  navigation,
  route,
}: ScreenProps<'MedicationEditor'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const medications = useAppSelector(selectMedications);
  // Read once, so that the screen does not change under its own save or deletion.
  const [storedMedication] = useState(() =>
    medications.find(({ id }) => id === route.params?.medicationId),
  );
  const [medicationId] = useState(() => storedMedication?.id ?? system.createId());
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(MEDICATION_FORM_SCHEMA),
    defaultValues: createMedicationFormValues(storedMedication),
  });
  const guard = useExitGuard(formState.isDirty);
  const { requestPermission, sheet } = useNotificationPermission(() => guard.exit());

  const { save, isSaving } = useSave(() =>
    handleSubmit(async (values) => {
      await dispatch(saveMedication({ ...values, id: medicationId }));
      system.playHaptic('success');
      Keyboard.dismiss();
      reset(values);
      if (hasReminders(values)) requestPermission();
      else guard.exit();
    })(),
  );
  const { save: confirmDeletion } = useSave(async () => {
    setIsConfirmingDeletion(false);
    await dispatch(deleteMedication(medicationId));
    system.playHaptic('warning');
    guard.exit();
  });

  return (
    <Screen
      header={
        <StackHeader
          title={t(storedMedication ? 'medications.editor.editTitle' : 'medications.add')}
          exitStyle="close"
        />
      }
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={save} />}
    >
      <MedicationFields
        control={control}
        medicationId={medicationId}
        storedMedication={storedMedication}
      />
      {storedMedication && (
        <>
          <ListCard>
            <ListRow
              icon="calendar"
              title={t('medications.history.title')}
              onPress={() => navigation.navigate('DoseHistory', { medicationId })}
            />
          </ListCard>
          <Button
            label={t('medications.editor.delete')}
            icon="trash-outline"
            variant="dangerOutline"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </>
      )}
      {storedMedication && isConfirmingDeletion && (
        <ConfirmDialog
          title={t('medications.editor.deleteTitle', { name: storedMedication.name })}
          message={t('medications.editor.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardDialog guard={guard} />
      {sheet}
    </Screen>
  );
}
