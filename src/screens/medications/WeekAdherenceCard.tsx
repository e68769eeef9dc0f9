import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/common/Card';
import { ProgressRing } from '../../components/common/ProgressRing';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { AdherenceRing } from '../../components/medications/AdherenceRing';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectWeekAdherence } from '../../store/selectors/medications';
import { SPACING } from '../../theme/layout';

const DAY_RING_SIZE = 24;
/** Seven day rings with a gap between them. */
const MIN_DETAILS_WIDTH = 7 * (DAY_RING_SIZE + 2);

export function WeekAdherenceCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t, formatDate, formatPercent } = useFormatter();
  const today = useToday();
  const { adherence, days } = useAppSelector((state) => selectWeekAdherence(state, today));
  const { percent, takenCount, dueCount } = adherence;
  const title = t('medications.adherence.thisWeek');
  const caption =
    percent === null
      ? t('medications.adherence.none')
      : t('medications.adherence.fraction', { takenCount, count: dueCount });
  const summary = percent === null ? [title, caption] : [title, formatPercent(percent), caption];

  return (
    <Touchable aria-label={summary.join(', ')} onPress={onPress}>
      <Card>
        <Row wraps gap={SPACING.lg} style={styles.content}>
          <AdherenceRing adherence={adherence} />
          <View style={styles.details}>
            <Row isSpread wraps gap={0}>
              <Text variant="bodyStrong" style={styles.title}>
                {title}
              </Text>
              <Text variant="caption" tone="secondary">
                {caption}
              </Text>
            </Row>
            <Row isSpread gap={0}>
              {days.map(({ date, takenShare }) => (
                <View key={date} style={styles.day}>
                  <ProgressRing progress={takenShare} size={DAY_RING_SIZE} strokeWidth={4} />
                  <Text
                    variant={date === today ? 'captionStrong' : 'caption'}
                    tone={date === today ? 'accent' : 'secondary'}
                    maxScale={1.3}
                  >
                    {formatDate(date, 'weekdayNarrow')}
                  </Text>
                </View>
              ))}
            </Row>
          </View>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  details: { flexBasis: MIN_DETAILS_WIDTH, flexGrow: 1, gap: SPACING.sm },
  title: { marginRight: SPACING.sm },
  day: { alignItems: 'center', gap: SPACING.xs },
});
