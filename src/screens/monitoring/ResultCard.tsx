import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { DAY_PART_ICONS } from '../../components/monitoring/dayPartIcons';
import { Figure } from '../../components/readings/Figure';
import type { PlanAverages } from '../../domain/monitoring/result';
import { DAY_PARTS } from '../../domain/monitoring/types';
import { useMetricDefinition } from '../../hooks/useMetricDefinition';
import { STATUS_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

/** `below` is neutral, because an average under the threshold can also be too low. */
const COMPARISON_COLORS = { below: STATUS_COLORS.neutral, atOrAbove: STATUS_COLORS.elevated };

export function ResultCard({ result }: { result: PlanAverages }): ReactElement {
  const { t } = useTranslation();
  const { formatValues, unit } = useMetricDefinition('bloodPressure');
  const { overall, comparison } = result;
  const threshold = formatValues([result.threshold.systolic, result.threshold.diastolic]);

  return (
    <Card>
      <View>
        <Text variant="caption" tone="secondary">
          {t('readings.averageOf', { count: overall.count })}
        </Text>
        <Figure value={formatValues(overall.mean)} unit={unit} variant="figureMain" />
      </View>
      <Row>
        <Badge
          label={t(`monitoring.result.${comparison}`, { threshold })}
          color={COMPARISON_COLORS[comparison]}
        />
      </Row>
      <Text>{t(`monitoring.result.${comparison}Message`, { threshold })}</Text>
      <Divider />
      <Row wraps gap={SPACING.md}>
        {DAY_PARTS.map((dayPart) => {
          const statistics = result[dayPart];
          const label = t(`readings.${dayPart}`);
          const average = statistics && formatValues(statistics.mean);
          const countText = t('readings.count', { count: statistics?.count ?? 0 });
          const value = average ? `${average} ${unit}, ${countText}` : countText;
          return (
            <View
              key={dayPart}
              accessible
              role="group"
              aria-label={t('common.labelledValue', { label, value })}
              style={styles.dayPart}
            >
              <Row gap={SPACING.xs}>
                <Icon {...DAY_PART_ICONS[dayPart]} size={16} />
                <Text variant="captionStrong" tone="secondary">
                  {label}
                </Text>
              </Row>
              <Text variant="figureCard">{average ?? '–'}</Text>
              <Text variant="caption" tone="secondary">
                {countText}
              </Text>
            </View>
          );
        })}
      </Row>
      <Divider />
      <Text variant="caption" tone="secondary">
        {t('monitoring.result.explanation')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  dayPart: { flexGrow: 1, minWidth: '45%' },
});
