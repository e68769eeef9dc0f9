import {
  bloodPressureSchema,
  getNewBloodPressureValues,
  getStoredBloodPressureValues,
} from '../domain/readings/forms/bloodPressureForm';
import type { BloodPressureValues } from '../domain/readings/forms/bloodPressureForm';
import type { Measurement } from '../domain/readings/forms/buildReading';
import type { BPReading } from '../domain/readings/types';

import { useSchemaForm } from './useSchemaForm';
import type { SchemaForm } from './useSchemaForm';
import { useAppSelector } from './useStore';

export type BloodPressureForm = SchemaForm<BloodPressureValues, Measurement<BPReading>>;

/**
 * Render it with BloodPressureFields, and pass the result of submitForm to buildReading. Without
 * storedReading it starts empty, with the position and arm last used.
 */
export function useBloodPressureForm(storedReading?: BPReading): BloodPressureForm {
  const partitions = useAppSelector((state) => state.diary.bloodPressure);
  return useSchemaForm(bloodPressureSchema, () =>
    storedReading
      ? getStoredBloodPressureValues(storedReading)
      : getNewBloodPressureValues(partitions),
  );
}
