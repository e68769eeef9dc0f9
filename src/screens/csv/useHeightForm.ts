import { createBmiSchema, getBmiValues } from '../../domain/readings/forms/bmiForm';
import type { BmiValues } from '../../domain/readings/forms/bmiForm';
import { getLatestReadings } from '../../domain/readings/queries';
import { useFormatter } from '../../hooks/useFormatter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useAppSelector } from '../../hooks/useStore';

/** Satisfies the BMI form's schema. It is neither shown nor saved. */
const PLACEHOLDER_WEIGHT_KG = 70;

/** Yields centimetres. */
export type HeightForm = SchemaForm<BmiValues, number>;

/** The BMI form's height, starting with that of the latest entry. */
export function useHeightForm(): HeightForm {
  const { unitSystem, formatNumber } = useFormatter();
  const heightCm = useAppSelector((state) => getLatestReadings(state.diary.bmi, 1)[0]?.heightCm);
  const baseline = { units: unitSystem, heightCm, weightKg: PLACEHOLDER_WEIGHT_KG };
  const schema = createBmiSchema(baseline).transform((entry) => entry.heightCm);
  return useSchemaForm(schema, () => getBmiValues(baseline, formatNumber));
}
