import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ChoiceSheet } from '../../components/common/ChoiceSheet';
import { useAppSelector } from '../../hooks/useStore';
import { joinDetails } from '../../i18n/doseText';
import { selectMedicationChanges, selectMedications } from '../../store/selectors/medications';

interface MedicationFilterProps {
  /** Null selects every medication. */
  medicationId: string | null;
  onChange: (medicationId: string | null) => void;
}

export function MedicationFilter({ medicationId, onChange }: MedicationFilterProps): ReactElement {
  const { t } = useTranslation();
  const medications = useAppSelector(selectMedications);
  const changes = useAppSelector(selectMedicationChanges);
  const [isOpen, setIsOpen] = useState(false);

  const deletedNamesById = new Map(
    changes.map((change) => [change.medicationId, change.medicationName]),
  );
  for (const { id } of medications) deletedNamesById.delete(id);
  const allOption = { value: null, label: t('medications.history.allMedicines') };
  const options = [
    allOption,
    ...medications.map(({ id, name, dosage }) => ({
      value: id,
      label: joinDetails([name, dosage]),
    })),
    ...[...deletedNamesById].map(([id, name]) => ({
      value: id,
      label: t('medications.history.deletedMedicine', { name }),
    })),
  ];
  const { label } = options.find(({ value }) => value === medicationId) ?? allOption;
  const title = t('medications.history.medicine');

  return (
    <>
      <Button
        label={label}
        aria-label={t('common.labelledValue', { label: title, value: label })}
        icon="filter"
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={title}
          options={options}
          value={medicationId}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
