import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToday, toTimestamp } from '../../domain/dates/timestamp';
import { listCells } from '../../domain/monitoring/grid';
import type { GridCell, GridDay } from '../../domain/monitoring/grid';
import { getSessionStatus } from '../../domain/monitoring/progress';
import type { SessionStatus } from '../../domain/monitoring/progress';
import { DAY_PARTS } from '../../domain/monitoring/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { COLORS, withOpacity } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

import { DAY_PART_ICONS } from './dayPartIcons';
import { SessionMark } from './SessionMark';

const MARK_SIZE = 26;
const LEGEND_MARK_SIZE = 16;
const LEGEND_STATUSES: readonly SessionStatus[] = ['complete', 'partial', 'missed', 'due'];

interface ProgressGridProps {
  /** The days of a week that was not stopped. */
  grid: readonly GridDay[];
  hasLegend?: boolean;
}

/** Seven days across, with the morning above the evening. */
export function ProgressGrid({ grid, hasLegend = false }: ProgressGridProps): ReactElement {
  const { t, formatDate } = useFormatter();
  const now = useNow();
  const today = getToday(now);
  const getStatus = (cell: GridCell): SessionStatus =>
    getSessionStatus(cell, false, toTimestamp(now));
  const statuses = listCells(grid).map(getStatus);
  const legendStatuses = LEGEND_STATUSES.filter((status) => statuses.includes(status));
  const summary = t('monitoring.progress', {
    done: statuses.filter((status) => status === 'complete').length,
    total: statuses.filter((status) => status !== 'unplanned').length,
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.container}>
      <View style={styles.grid}>
        <View style={[styles.column, styles.iconColumn]}>
          {DAY_PARTS.map((dayPart) => (
            <View key={dayPart} style={styles.icon}>
              <Icon {...DAY_PART_ICONS[dayPart]} size={18} />
            </View>
          ))}
        </View>
        {grid.map((day) => (
          <View
            key={day.date}
            style={[styles.column, styles.day, day.date === today && styles.today]}
          >
            <Text
              variant="captionStrong"
              tone={day.date === today ? 'primary' : 'secondary'}
              maxScale={1.4}
            >
              {formatDate(day.date, 'weekdayNarrow')}
            </Text>
            {DAY_PARTS.map((dayPart) => (
              <SessionMark key={dayPart} status={getStatus(day[dayPart])} size={MARK_SIZE} />
            ))}
          </View>
        ))}
      </View>
      {hasLegend && legendStatuses.length > 0 && (
        <Row wraps style={styles.legend}>
          {legendStatuses.map((status) => (
            <Row key={status} gap={SPACING.xs}>
              <SessionMark status={status} size={LEGEND_MARK_SIZE} />
              <Text variant="caption" tone="secondary">
                {t(`monitoring.status.${status}`)}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  grid: { flexDirection: 'row', gap: 2 },
  column: { alignItems: 'center', gap: 6, paddingVertical: 6 },
  iconColumn: { justifyContent: 'flex-end', paddingRight: SPACING.xs },
  icon: { height: MARK_SIZE, justifyContent: 'center' },
  day: { borderRadius: RADII.control, flex: 1 },
  today: { backgroundColor: withOpacity(COLORS.text, 0.1) },
  legend: { columnGap: SPACING.md, justifyContent: 'center' },
});
