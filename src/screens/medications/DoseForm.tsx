import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { DateTimeButton } from '../../components/common/DateTimeButton';
import { DiscardDialog } from '../../components/common/DiscardDialog';
import { Field } from '../../components/common/Field';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { StackHeader } from '../../components/common/StackHeader';
import type { LocalDate, LocalTime } from '../../domain/dates/localDate';
import {
  getEpochMs,
  getLocalDate,
  getLocalTime,
  resolveTimestamp,
  toTimestamp,
} from '../../domain/dates/timestamp';
import type { Timestamp } from '../../domain/dates/timestamp';
import type { ZonedTime } from '../../domain/dates/timeZone';
import { isScheduledDose } from '../../domain/doses/schedule';
import { isOverdue } from '../../domain/doses/status';
import type { DoseAnswer } from '../../domain/doses/status';
import type { DoseLog } from '../../domain/doses/types';
import { showFlashMessage } from '../../hooks/flashMessage';
import { useExitGuard } from '../../hooks/useExitGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow, useToday } from '../../hooks/useNow';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { formatDateTime, joinDetails } from '../../i18n/doseText';
import { selectMedications } from '../../store/selectors/medications';
import { saveDoseCorrection, undoAnswers } from '../../store/thunks/doses';

type Choice = DoseAnswer | 'unanswered';

function getInitialChoice({ status }: DoseLog): Choice {
  return status === 'taken' || status === 'skipped' ? status : 'unanswered';
}

function getInitialActedAt(dose: DoseLog, now: ZonedTime): Timestamp {
  if (dose.status === 'taken' && dose.actedAt) return dose.actedAt;
  return dose.scheduledAt && isOverdue(dose, now.epochMs) ? dose.scheduledAt : toTimestamp(now);
}

/** Answers a dose, or corrects its answer and time. */
export function DoseForm({ dose }: { dose: DoseLog }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useAppDispatch();
  const { clock, system } = useServices();
  const now = useNow();
  const today = useToday();
  const notes = useAppSelector(selectMedications).find(({ id }) => id === dose.medicationId)?.notes;
  const [choice, setChoice] = useState(getInitialChoice(dose));
  const [actedAt, setActedAt] = useState(() => getInitialActedAt(dose, clock.getNow()));
  const [hasFutureTime, setHasFutureTime] = useState(false);
  const isChanged =
    choice !== getInitialChoice(dose) || (choice === 'taken' && actedAt !== dose.actedAt);
  const guard = useExitGuard(isChanged);

  const { save, isSaving } = useSave(async () => {
    const currentTime = clock.getNow();
    if (!isChanged) return guard.exit();
    if (choice === 'taken' && getEpochMs(actedAt) > currentTime.epochMs)
      return setHasFutureTime(true);
    await dispatch(
      choice === 'unanswered'
        ? undoAnswers([dose])
        : saveDoseCorrection(dose, choice, choice === 'taken' ? actedAt : toTimestamp(currentTime)),
    );
    system.playHaptic('success');
    guard.exit();
  });
  const { save: restoreDose } = useSave(() =>
    dispatch(saveDoseCorrection(dose, 'taken', dose.actedAt ?? actedAt)),
  );
  const { save: deleteDose } = useSave(async () => {
    await dispatch(undoAnswers([dose]));
    system.playHaptic('warning');
    showFlashMessage({
      text: t('medications.dose.deleted'),
      action: { label: t('common.undo'), onPress: restoreDose },
    });
    guard.exit();
  });

  function changeActedAt(newDate: LocalDate, newTime: LocalTime): void {
    setActedAt(resolveTimestamp(newDate, newTime, now.timeZone));
    setHasFutureTime(false);
  }

  const date = getLocalDate(actedAt);
  const time = getLocalTime(actedAt);
  const unansweredStatus = isOverdue(dose, now.epochMs) ? 'missed' : 'pending';
  const schedule = isScheduledDose(dose)
    ? formatDateTime(formatter, { date: dose.localDate, time: dose.reminderTime }, today)
    : t('medications.frequency.asNeeded');

  return (
    <Screen
      header={<StackHeader title={t('medications.dose.title')} exitStyle="close" />}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={save} />}
    >
      <ListCard>
        <ListRow
          icon="medical"
          title={dose.medicationName}
          caption={joinDetails([dose.dosage, schedule])}
        />
        {notes ? (
          <ListRow icon="document-text" title={t('medications.editor.notes')} caption={notes} />
        ) : null}
      </ListCard>
      {isScheduledDose(dose) && (
        <Field label={t('medications.dose.status')}>
          <SegmentedControl<Choice>
            label={t('medications.dose.status')}
            options={[
              { value: 'taken', label: t('medications.status.taken') },
              { value: 'skipped', label: t('medications.status.skipped') },
              { value: 'unanswered', label: t(`medications.status.${unansweredStatus}`) },
            ]}
            value={choice}
            onChange={setChoice}
          />
        </Field>
      )}
      {choice === 'taken' && (
        <Field
          label={t('medications.dose.takenAt')}
          error={hasFutureTime ? t('medications.dose.futureTime') : undefined}
        >
          <Row wraps>
            <DateTimeButton
              mode="date"
              label={t('common.date')}
              value={date}
              maximumDate={today}
              onChange={(newDate) => changeActedAt(newDate, time)}
            />
            <DateTimeButton
              mode="time"
              label={t('common.time')}
              value={time}
              onChange={(newTime) => changeActedAt(date, newTime)}
            />
          </Row>
        </Field>
      )}
      {!isScheduledDose(dose) && (
        <Button
          label={t('medications.dose.delete')}
          icon="trash-outline"
          variant="dangerOutline"
          onPress={deleteDose}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
