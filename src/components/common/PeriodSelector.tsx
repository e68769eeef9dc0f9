import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PERIODS } from '../../domain/dates/period';
import type { PeriodSelection } from '../../hooks/usePeriodSelection';

import { PeriodStepper } from './PeriodStepper';
import { SegmentedControl } from './SegmentedControl';

/** Day, Week, Month, Year and All, above the arrows to other periods. */
export function PeriodSelector({ selection }: { selection: PeriodSelection }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <SegmentedControl
        label={t('common.period.label')}
        options={PERIODS.map((period) => ({ value: period, label: t(`common.period.${period}`) }))}
        value={selection.period}
        onChange={selection.setPeriod}
      />
      <PeriodStepper selection={selection} buttonVariant="plain" />
    </View>
  );
}
