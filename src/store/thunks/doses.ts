import { MS_PER_MINUTE } from '../../domain/dates/localDate';
import { getEpochMs } from '../../domain/dates/timestamp';
import type { Timestamp } from '../../domain/dates/timestamp';
import type { ZonedTime } from '../../domain/dates/timeZone';
import { DOSE_SCHEME } from '../../domain/doses/partitionScheme';
import { findDose, findLastTakenAt } from '../../domain/doses/queries';
import {
  answerDose,
  clearAnswer,
  correctDose,
  createAsNeededDose,
  isAnswered,
} from '../../domain/doses/status';
import type { DoseAnswer } from '../../domain/doses/status';
import { reconcileDoses } from '../../domain/doses/synchronization';
import type { DoseDiary } from '../../domain/doses/synchronization';
import type { DoseLog, Medication } from '../../domain/doses/types';
import { changePartitions } from '../../domain/partitions';
import type { PartitionChange } from '../../domain/partitions';
import { doseDiaryChanged } from '../slices/doseDiary';
import type { AppThunk } from '../types';

import { commitChange } from './commitChange';

/** A second tap within this interval is taken for a slip, not for another as-needed dose. */
const REPEATED_TAP_INTERVAL_MS = MS_PER_MINUTE;

export type AnswerResult =
  | { type: 'answered'; status: DoseAnswer; doses: DoseLog[] }
  | { type: 'alreadyAnswered'; status: DoseAnswer; actedAt: Timestamp }
  | { type: 'notScheduled' };

/** Synchronizes the doses, applies the change to the result and stores both in one write. */
export function commitDoseDiary(
  change: (diary: DoseDiary, now: ZonedTime) => DoseDiary = (diary) => diary,
): AppThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      commitChange((diary) => {
        const now = clock.getNow();
        return doseDiaryChanged(change(reconcileDoses(diary, now), now));
      }),
    );
}

function commitDoses(
  getChange: (doses: DoseDiary['doses'], now: ZonedTime) => PartitionChange<DoseLog>,
): AppThunk {
  return commitDoseDiary((diary, now) => ({
    ...diary,
    doses: changePartitions(diary.doses, getChange(diary.doses, now), DOSE_SCHEME),
  }));
}

/** Explains why an action on these doses has no effect. */
export function describeUnchangedDoses(doses: readonly DoseLog[]): AnswerResult {
  const dose = doses.find(({ status }) => status === 'taken') ?? doses.find(isAnswered);
  if (!dose?.actedAt) return { type: 'notScheduled' };
  const status = dose.status === 'taken' ? 'taken' : 'skipped';
  return { type: 'alreadyAnswered', status, actedAt: dose.actedAt };
}

/** Answers the unanswered doses among those that findDoses returns from the current logs. */
export function answerDoses(
  findDoses: (doses: DoseDiary['doses'], now: ZonedTime) => DoseLog[],
  status: DoseAnswer,
): AppThunk<Promise<AnswerResult>> {
  return async (dispatch) => {
    let foundDoses: DoseLog[] = [];
    let saved: DoseLog[] = [];
    await dispatch(
      commitDoses((doses, now) => {
        foundDoses = findDoses(doses, now);
        saved = foundDoses
          .filter((dose) => !isAnswered(dose))
          .map((dose) => answerDose(dose, status, now));
        return { saved };
      }),
    );
    return saved.length > 0
      ? { type: 'answered', status, doses: saved }
      : describeUnchangedDoses(foundDoses);
  };
}

export function answerListedDose(
  dose: DoseLog,
  status: DoseAnswer,
): AppThunk<Promise<AnswerResult>> {
  return answerDoses((doses) => [findDose(doses, dose) ?? []].flat(), status);
}

export function logAsNeededDose(medication: Medication): AppThunk<Promise<AnswerResult>> {
  return async (dispatch, _getState, { system }) => {
    let result: AnswerResult = { type: 'notScheduled' };
    await dispatch(
      commitDoses((doses, now) => {
        const actedAt = findLastTakenAt(doses, medication.id);
        if (actedAt && Math.abs(now.epochMs - getEpochMs(actedAt)) < REPEATED_TAP_INTERVAL_MS) {
          result = { type: 'alreadyAnswered', status: 'taken', actedAt };
          return {};
        }
        const saved = [createAsNeededDose(system.createId(), medication, now)];
        result = { type: 'answered', status: 'taken', doses: saved };
        return { saved };
      }),
    );
    return result;
  };
}

/** Reopens scheduled doses and deletes as-needed ones. */
export function undoAnswers(answeredDoses: readonly DoseLog[]): AppThunk {
  return commitDoses((doses, now) => {
    const storedDoses = answeredDoses.flatMap((dose) => findDose(doses, dose) ?? []);
    return {
      saved: storedDoses
        .filter((dose) => dose.scheduledAt !== null)
        .map((dose) => clearAnswer(dose, now)),
      removed: storedDoses.filter((dose) => dose.scheduledAt === null),
    };
  });
}

/** Also restores a deleted as-needed dose. */
export function saveDoseCorrection(
  dose: DoseLog,
  status: DoseAnswer,
  actedAt: Timestamp,
): AppThunk {
  return commitDoses((doses, now) => {
    const storedDose = findDose(doses, dose) ?? dose;
    return { saved: [correctDose(storedDose, status, now, actedAt)], removed: [storedDose] };
  });
}
