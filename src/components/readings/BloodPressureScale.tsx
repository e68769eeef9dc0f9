import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  classifyBloodPressure,
  DIASTOLIC_THRESHOLDS as DIASTOLIC,
  getDisplayedBPCategory,
  LOW_BP_THRESHOLD,
  SYSTOLIC_THRESHOLDS as SYSTOLIC,
} from '../../domain/readings/bloodPressure';
import type { BloodPressure } from '../../domain/readings/bloodPressure';
import { BP_CATEGORIES } from '../../domain/readings/types';
import { BP_CATEGORY_COLORS } from '../../i18n/metrics/bloodPressure';

import { CategoryScale } from './CategoryScale';
import type { ScaleSelection } from './CategoryScale';

const SCALE_COLORS = BP_CATEGORIES.map((category) => BP_CATEGORY_COLORS[category]);

/** The numbers in each category's `forms.pressureBounds` text. */
const BOUNDS = {
  low: LOW_BP_THRESHOLD,
  normal: { systolic: SYSTOLIC.elevated, diastolic: DIASTOLIC.stage1 },
  elevated: {
    systolic: `${SYSTOLIC.elevated}–${SYSTOLIC.stage1 - 1}`,
    diastolic: DIASTOLIC.stage1,
  },
  stage1: {
    systolic: `${SYSTOLIC.stage1}–${SYSTOLIC.stage2 - 1}`,
    diastolic: `${DIASTOLIC.stage1}–${DIASTOLIC.stage2 - 1}`,
  },
  stage2: { systolic: SYSTOLIC.stage2, diastolic: DIASTOLIC.stage2 },
  crisis: { systolic: SYSTOLIC.crisis - 1, diastolic: DIASTOLIC.crisis - 1 },
};

function getSelection(pressure: BloodPressure, t: TFunction): ScaleSelection {
  const category = getDisplayedBPCategory(pressure);
  return {
    index: BP_CATEGORIES.indexOf(classifyBloodPressure(pressure)),
    label: t(`readings.bpCategory.${category}`),
    color: BP_CATEGORY_COLORS[category],
    boundsText: t(`forms.pressureBounds.${category}`, { ...BOUNDS[category] }),
  };
}

export function BloodPressureScale({ pressure }: { pressure: BloodPressure | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <CategoryScale
      colors={SCALE_COLORS}
      selection={pressure && getSelection(pressure, t)}
      placeholder={t('forms.placeholder.bloodPressure')}
    />
  );
}
