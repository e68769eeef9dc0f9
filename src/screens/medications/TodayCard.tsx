import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Text } from '../../components/common/Text';
import { DoseRow } from '../../components/medications/DoseRow';
import { useDoseAnswer } from '../../hooks/useDoseAnswer';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { formatDateTime, formatTakenCount } from '../../i18n/doseText';
import { selectTodaysDoses } from '../../store/selectors/medications';
import { SPACING } from '../../theme/layout';

export function TodayCard(): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const doses = useAppSelector((state) => selectTodaysDoses(state, today));
  const answerDose = useDoseAnswer();
  // Below a heading for yesterday, a time without its date would read as yesterday's too.
  const hasEarlierDose = doses.some(({ localDate }) => localDate !== today);
  const headings = doses.map(({ localDate: date, reminderTime: time }) =>
    hasEarlierDose ? formatDateTime(formatter, { date, time }, today) : formatter.formatTime(time),
  );

  return (
    <>
      <SectionHeading
        title={t('common.today')}
        caption={formatTakenCount(formatter, doses, today)}
      />
      <Card style={doses.length > 0 && styles.list}>
        {doses.length === 0 && <Text tone="secondary">{t('medications.noDosesToday')}</Text>}
        {doses.map((dose, index) => (
          <Fragment key={dose.id}>
            {headings[index] !== headings[index - 1] && (
              <Text variant="captionStrong" tone="secondary" role="heading" style={styles.time}>
                {headings[index]}
              </Text>
            )}
            <Divider />
            <DoseRow dose={dose} onAnswer={answerDose} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingBottom: SPACING.xs, paddingTop: SPACING.sm },
  time: { paddingBottom: 6, paddingTop: SPACING.sm },
});
