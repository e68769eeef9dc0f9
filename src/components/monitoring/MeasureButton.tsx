import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivePlan } from '../../domain/monitoring/queries';
import { Button } from '../common/Button';
import type { ButtonProps } from '../common/Button';

interface MeasureButtonProps extends Pick<ButtonProps, 'size'> {
  activePlan: ActivePlan;
}

/** Opens the next session, which must be due. */
export function MeasureButton({ activePlan, size }: MeasureButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date, dayPart, readings } = activePlan.nextCell;
  return (
    <Button
      label={t(readings.length > 0 ? 'monitoring.next.resume' : 'monitoring.next.measure')}
      size={size}
      onPress={() =>
        navigation.navigate('MeasurementSession', { planId: activePlan.plan.id, date, dayPart })
      }
    />
  );
}
