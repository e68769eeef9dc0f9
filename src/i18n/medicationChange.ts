import type { TFunction } from 'i18next';

import type { MedicationChange } from '../domain/doses/types';

const NO_DOSAGE = '–';

/** `Started Amlodipine 5 mg`. */
export function describeMedicationChange(change: MedicationChange, t: TFunction): string {
  const { type, medicationName, dosage, previousDosage } = change;
  if (type !== 'dosageChanged') {
    return t(`history.changes.${type}`, { medicine: `${medicationName} ${dosage}`.trim() });
  }
  return t('history.changes.dosageChanged', {
    name: medicationName,
    previousDosage: previousDosage || NO_DOSAGE,
    dosage: dosage || NO_DOSAGE,
  });
}
