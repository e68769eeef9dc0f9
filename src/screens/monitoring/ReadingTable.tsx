import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/common/Icon';
import { ListCard } from '../../components/common/ListCard';
import { Row } from '../../components/common/Row';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { DAY_PART_ICONS } from '../../components/monitoring/dayPartIcons';
import { getToday, toTimestamp } from '../../domain/dates/timestamp';
import { listCells, listElapsedDays } from '../../domain/monitoring/grid';
import type { GridCell } from '../../domain/monitoring/grid';
import { getSessionStatus } from '../../domain/monitoring/progress';
import type { SessionStatus } from '../../domain/monitoring/progress';
import { DAY_PARTS } from '../../domain/monitoring/types';
import type { MonitoringPlan } from '../../domain/monitoring/types';
import { getSeriesValues } from '../../domain/readings/statistics';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useMetricDefinition } from '../../hooks/useMetricDefinition';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlanGrid } from '../../store/selectors/monitoring';
import { COLORS, withOpacity } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';

import { SessionSheet } from './SessionSheet';

interface TableCellProps {
  cell: GridCell;
  status: SessionStatus;
  onPress: () => void;
}

function TableCell({ cell, status, onPress }: TableCellProps): ReactElement {
  const { t } = useFormatter();
  const { formatValues } = useMetricDefinition('bloodPressure');
  const values = cell.readings.map((reading) =>
    formatValues(getSeriesValues('bloodPressure', reading)),
  );
  const statusText = t(`monitoring.status.${status}`);
  const accessibleName = t('common.labelledValue', {
    label: `${t('monitoring.day', { day: cell.dayNumber })}, ${t(`readings.${cell.dayPart}`)}`,
    value: values.length > 0 ? values.join(', ') : statusText,
  });

  if (values.length === 0) {
    return (
      <View accessible role="img" aria-label={accessibleName} style={styles.cell}>
        <Text variant="caption" tone="secondary" isCentered>
          {statusText}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={onPress}
      style={[styles.cell, styles.filledCell]}
    >
      {values.map((value, readingIndex) => (
        <Text key={readingIndex} variant="bodyStrong">
          {value}
        </Text>
      ))}
    </Touchable>
  );
}

/** The days so far, with each session's readings. Renders nothing before the first reading. */
export function ReadingTable({ plan }: { plan: MonitoringPlan }): ReactElement | null {
  const { t, formatDate } = useFormatter();
  const { isCompact } = useLayout();
  const now = useNow();
  const grid = useAppSelector((state) => selectPlanGrid(state, plan));
  const [selectedCell, setSelectedCell] = useState<GridCell | null>(null);
  if (listCells(grid).every(({ readings }) => readings.length === 0)) return null;
  const days = listElapsedDays(grid, getToday(now));

  return (
    <>
      <SectionHeading title={t('monitoring.readings')} caption={t('readings.unit.mmHg')} />
      <ListCard>
        <Row aria-hidden style={styles.row}>
          {!isCompact && <View style={styles.day} />}
          {DAY_PARTS.map((dayPart) => (
            <Row key={dayPart} wraps gap={SPACING.xs} style={styles.columnHeader}>
              <Icon {...DAY_PART_ICONS[dayPart]} size={16} />
              <Text variant="captionStrong" tone="secondary">
                {t(`readings.${dayPart}`)}
              </Text>
            </Row>
          ))}
        </Row>
        {days.map((day) => (
          <Row key={day.date} wraps={isCompact} style={styles.row}>
            <View style={isCompact ? styles.stackedDay : styles.day}>
              <Text variant="bodyStrong">{t('monitoring.day', { day: day.dayNumber })}</Text>
              <Text variant="caption" tone="secondary">
                {day.dayNumber === 1
                  ? t('monitoring.notCounted')
                  : formatDate(day.date, 'dayMonthShort')}
              </Text>
            </View>
            {DAY_PARTS.map((dayPart) => (
              <TableCell
                key={dayPart}
                cell={day[dayPart]}
                status={getSessionStatus(day[dayPart], plan.stoppedOn !== null, toTimestamp(now))}
                onPress={() => setSelectedCell(day[dayPart])}
              />
            ))}
          </Row>
        ))}
      </ListCard>
      {selectedCell && <SessionSheet cell={selectedCell} onClose={() => setSelectedCell(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  day: { flex: 1 },
  stackedDay: { width: '100%' },
  columnHeader: { flex: 1, justifyContent: 'center' },
  cell: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flex: 1,
    justifyContent: 'center',
    minHeight: 52,
    paddingVertical: SPACING.xs,
  },
  filledCell: { backgroundColor: withOpacity(COLORS.text, 0.08), borderRadius: RADII.control },
});
