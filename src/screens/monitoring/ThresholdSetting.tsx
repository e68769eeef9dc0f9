import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '../../components/common/ChoiceSheet';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { HOME_THRESHOLDS } from '../../domain/monitoring/result';
import { HOME_GUIDELINES } from '../../domain/settings';
import type { HomeGuideline } from '../../domain/settings';
import { useMetricDefinition } from '../../hooks/useMetricDefinition';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../store/selectors/settings';
import { updateSettings } from '../../store/thunks/settings';

export function ThresholdSetting(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatValues } = useMetricDefinition('bloodPressure');
  const { homeGuideline } = useAppSelector(selectSettings);
  const [isChoosing, setIsChoosing] = useState(false);
  const { save: saveGuideline } = useSave((guideline: HomeGuideline) =>
    dispatch(updateSettings({ homeGuideline: guideline })),
  );

  function formatGuideline(guideline: HomeGuideline): string {
    const { systolic, diastolic } = HOME_THRESHOLDS[guideline];
    return t(`monitoring.result.${guideline}`, { threshold: formatValues([systolic, diastolic]) });
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="options"
          title={t('monitoring.result.threshold')}
          caption={formatGuideline(homeGuideline)}
          onPress={() => setIsChoosing(true)}
        />
      </ListCard>
      {isChoosing && (
        <ChoiceSheet
          title={t('monitoring.result.threshold')}
          options={HOME_GUIDELINES.map((value) => ({ value, label: formatGuideline(value) }))}
          value={homeGuideline}
          onChange={saveGuideline}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
