import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sparkline } from '../../components/charts/Sparkline';
import { Badge } from '../../components/common/Badge';
import { SURFACE_STYLE } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { IconCircle } from '../../components/common/IconCircle';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Figure } from '../../components/readings/Figure';
import { getEpochMs } from '../../domain/dates/timestamp';
import { getSeriesValues } from '../../domain/readings/statistics';
import type { Metric } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useMetricDefinition } from '../../hooks/useMetricDefinition';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectHomeCard } from '../../store/selectors/home';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';

interface MetricCardProps {
  metric: Metric;
  /** A half card shares its line with another. */
  size: 'main' | 'full' | 'half';
  /** A button beside the value, or below it where space is short. */
  action?: ReactNode;
}

/** The latest reading of a metric. The card opens its History. */
export function MetricCard({ metric, size, action }: MetricCardProps): ReactElement {
  const { t, formatElapsed } = useFormatter();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const now = useNow();
  const definition = useMetricDefinition(metric);
  const readings = useAppSelector((state) => selectHomeCard(state, metric));

  const latest = readings.at(-1);
  const value = latest && definition.formatValues(getSeriesValues(metric, latest));
  const status = latest && definition.getStatus(latest);
  const elapsed = latest && formatElapsed(now.epochMs - getEpochMs(latest.measuredAt));
  const spokenValue = value ? `${value} ${definition.unit}`.trim() : t('readings.none');
  const isHalf = size === 'half';
  const hasSparkline = !isHalf && !action && !isCompact;

  return (
    <View style={[styles.card, isHalf && styles.halfCard, !isCompact && styles.sideBySide]}>
      <Touchable
        aria-label={[definition.name, spokenValue, status?.label, elapsed]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('History', { metric })}
        style={[styles.content, isHalf && styles.halfContent]}
      >
        <Row
          gap={isHalf ? 6 : SPACING.sm}
          style={[styles.header, (isCompact || !action) && styles.headerBesideButton]}
        >
          <IconCircle name={definition.icon} color={definition.color} size={isHalf ? 30 : 36} />
          <Text variant="bodyStrong">{definition.name}</Text>
        </Row>
        {value ? (
          <>
            <Row isSpread>
              <Figure
                value={value}
                unit={definition.unit}
                variant={size === 'main' ? 'figureMain' : 'figureCard'}
              />
              {hasSparkline && (
                <Sparkline
                  values={readings.map((reading) => getSeriesValues(metric, reading))}
                  series={definition.series}
                  minSpan={definition.minSpan}
                />
              )}
            </Row>
            <Row
              wraps
              isSpread={!action && !isHalf}
              style={[styles.footer, isHalf && styles.halfFooter]}
            >
              {status && <Badge {...status} />}
              <Text variant="caption" tone="secondary">
                {elapsed}
              </Text>
            </Row>
          </>
        ) : (
          <Text tone="secondary" style={styles.empty}>
            {t('readings.none')}
          </Text>
        )}
      </Touchable>
      {action ? (
        <View style={[styles.action, !isCompact && styles.actionBeside]}>{action}</View>
      ) : null}
      <View style={[styles.addButton, isHalf && styles.halfAddButton]}>
        <IconButton
          icon="add"
          label={t(`readings.add.${metric}`)}
          onPress={() => navigation.navigate('ReadingEditor', { metric })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: SURFACE_STYLE,
  halfCard: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  content: { flexGrow: 1, flexShrink: 1, gap: 2, padding: SPACING.lg, paddingTop: SPACING.sm },
  halfContent: { paddingHorizontal: SPACING.md },
  header: { minHeight: MIN_TOUCH_SIZE + SPACING.xs },
  headerBesideButton: { paddingRight: MIN_TOUCH_SIZE - SPACING.xs },
  footer: { rowGap: SPACING.xs },
  halfFooter: { alignItems: 'flex-start', flexDirection: 'column', flexWrap: 'nowrap' },
  empty: { paddingVertical: SPACING.sm },
  action: { paddingBottom: SPACING.lg, paddingHorizontal: SPACING.lg },
  actionBeside: { alignSelf: 'flex-end', paddingLeft: 0, paddingRight: 10, paddingTop: 64 },
  addButton: { position: 'absolute', right: 10, top: 10 },
  halfAddButton: { right: 6 },
});
