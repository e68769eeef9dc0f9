import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components/common/SwitchRow';
import { useAppSelector } from '../../hooks/useStore';
import { selectSettings } from '../../store/selectors/settings';

import { useSettingsChange } from './useSettingsChange';

export function AnalyticsSwitch(): ReactElement {
  const { t } = useTranslation();
  const isEnabled = useAppSelector((state) => selectSettings(state).analyticsEnabled);
  const changeSetting = useSettingsChange();
  return (
    <SwitchRow
      icon="pie-chart"
      title={t('settings.analytics')}
      caption={t('settings.analyticsCaption')}
      value={isEnabled}
      onChange={(value) => changeSetting('analyticsEnabled', value)}
    />
  );
}
