import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToday, toTimestamp } from '../../domain/dates/timestamp';
import { getReminderTime } from '../../domain/monitoring/plan';
import type { ActivePlan } from '../../domain/monitoring/queries';
import { getWindowPosition, SESSION_WINDOWS } from '../../domain/monitoring/sessionWindow';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../theme/layout';
import { IconCircle } from '../common/IconCircle';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

import { DAY_PART_ICONS } from './dayPartIcons';

export function NextMeasurement({ activePlan }: { activePlan: ActivePlan }): ReactElement {
  const { t, formatRelativeDate, formatTime } = useFormatter();
  const { hasLargeText } = useLayout();
  const now = useNow();
  const { plan, nextCell } = activePlan;
  const { date, dayPart } = nextCell;

  function formatSchedule(): string {
    switch (getWindowPosition(nextCell, toTimestamp(now))) {
      case 'before':
        return t('monitoring.next.upcoming', {
          date: formatRelativeDate(date, getToday(now)),
          time: formatTime(getReminderTime(plan, dayPart)),
        });
      case 'inside':
        return t('monitoring.next.due', { time: formatTime(SESSION_WINDOWS[dayPart].lastTime) });
      default:
        return t('monitoring.status.due');
    }
  }

  return (
    <Row gap={SPACING.md}>
      {!hasLargeText && <IconCircle {...DAY_PART_ICONS[dayPart]} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t(`monitoring.measurement.${dayPart}`)}</Text>
        <Text variant="caption" tone="secondary">
          {formatSchedule()}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
