import type { ReactElement } from 'react';

import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { CategoryScale } from '../../components/readings/CategoryScale';
import type { ScaleSelection } from '../../components/readings/CategoryScale';
import { BMI_THRESHOLDS, classifyBmi } from '../../domain/readings/bmi';
import { BMI_CATEGORIES } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import type { Formatter } from '../../i18n/formatter';
import { BMI_CATEGORY_COLORS } from '../../i18n/metrics/bmi';

import { formatBounds } from './formatBounds';

const SCALE_COLORS = BMI_CATEGORIES.map((category) => BMI_CATEGORY_COLORS[category]);

function getSelection(bmi: number, formatter: Formatter): ScaleSelection {
  const category = classifyBmi(bmi);
  const index = BMI_CATEGORIES.indexOf(category);
  return {
    index,
    label: formatter.t(`readings.bmiCategory.${category}`),
    color: BMI_CATEGORY_COLORS[category],
    boundsText: formatBounds(Object.values(BMI_THRESHOLDS), index, 1, formatter),
  };
}

export function BmiScale({ bmi }: { bmi: number | null }): ReactElement {
  const formatter = useFormatter();
  const { t, formatNumber } = formatter;
  return (
    <CategoryScale
      colors={SCALE_COLORS}
      selection={bmi === null ? null : getSelection(bmi, formatter)}
      placeholder={t('forms.placeholder.bmi')}
    >
      <Row isSpread wraps accessible>
        <Text variant="bodyStrong">{t('forms.yourBmi')}</Text>
        <Text variant="figureMain">{bmi === null ? '–' : formatNumber(bmi, 1)}</Text>
      </Row>
    </CategoryScale>
  );
}
