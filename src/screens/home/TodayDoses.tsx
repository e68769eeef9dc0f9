import type { ReactElement } from 'react';

import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { SectionHeading } from '../../components/common/SectionHeading';
import { DoseRow } from '../../components/medications/DoseRow';
import { ReminderWarnings } from '../../components/medications/ReminderWarnings';
import { TimeZoneNotice } from '../../components/medications/TimeZoneNotice';
import { MS_PER_MINUTE } from '../../domain/dates/localDate';
import { getEpochMs, getToday } from '../../domain/dates/timestamp';
import { isAnswered } from '../../domain/doses/status';
import { useDoseAnswer } from '../../hooks/useDoseAnswer';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { formatReminderTime, formatTakenCount } from '../../i18n/doseText';
import { selectTodaysDoses } from '../../store/selectors/medications';

/** An answered row stays this long, so that a double tap cannot land on the next medicine. */
const ANSWERED_ROW_DURATION_MS = MS_PER_MINUTE;

/** Home's list of the doses that still need an answer today. */
export function TodayDoses(): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const now = useNow();
  const today = getToday(now);
  const doses = useAppSelector((state) => selectTodaysDoses(state, today));
  const answerDose = useDoseAnswer();
  const listedDoses = doses.filter(
    (dose) =>
      !isAnswered(dose) || now.epochMs - getEpochMs(dose.updatedAt) < ANSWERED_ROW_DURATION_MS,
  );

  return (
    <>
      {doses.length > 0 && (
        <SectionHeading
          title={t('medications.todaysDoses')}
          caption={formatTakenCount(formatter, doses, today)}
        />
      )}
      <ReminderWarnings />
      <TimeZoneNotice />
      {doses.length > 0 && (
        <ListCard>
          {listedDoses.map((dose) => (
            <DoseRow
              key={dose.id}
              dose={dose}
              detail={formatReminderTime(formatter, dose, today)}
              onAnswer={answerDose}
            />
          ))}
          {listedDoses.length === 0 && (
            <ListRow icon="checkmark-done" title={t('medications.allAnswered')} />
          )}
        </ListCard>
      )}
    </>
  );
}
