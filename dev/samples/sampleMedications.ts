import { addDays, MS_PER_MINUTE } from '../../src/domain/dates/localDate';
import type { LocalDate, LocalTime } from '../../src/domain/dates/localDate';
import type { DateRange } from '../../src/domain/dates/period';
import {
  getEpochMs,
  resolveTimestamp,
  toInstant,
  toTimestamp,
} from '../../src/domain/dates/timestamp';
import type { ZonedTime } from '../../src/domain/dates/timeZone';
import { generateDoses } from '../../src/domain/doses/schedule';
import type { ScheduledDose } from '../../src/domain/doses/schedule';
import { INITIAL_DOSE_SYNCHRONIZATION } from '../../src/domain/doses/types';
import type { DoseLog, Medication, MedicationChange } from '../../src/domain/doses/types';
import type { DiaryContents } from '../../test/fakes/diary';
import { createRandom } from '../../test/fakes/random';

import { DOSAGE_CHANGE_AGE_DAYS } from './sampleReadings';

export interface SampleMedicine {
  name: string;
  dosage: string;
  /** Empty for an as-needed medicine. */
  reminderTimes: LocalTime[];
  /** The dosage until DOSAGE_CHANGE_AGE_DAYS ago. */
  previousDosage?: string;
}

const SEED = 12;
const TAKEN_PROBABILITY = 0.93;
const SKIPPED_PROBABILITY = 0.03;

function createSampleId(group: number, index: number): string {
  return `00000000-0000-4000-a00${group}-${String(index).padStart(12, '0')}`;
}

export function createSampleMedications(
  range: DateRange,
  medicines: readonly SampleMedicine[],
  now: ZonedTime,
): DiaryContents {
  const { getUniform } = createRandom(SEED);
  const { timeZone } = now;
  const changeDate = addDays(range.endDate, -DOSAGE_CHANGE_AGE_DAYS);
  const createdAt = toInstant(getEpochMs(resolveTimestamp(range.startDate, '06:00', timeZone)));
  const medications: Medication[] = [];
  const medicationChanges: MedicationChange[] = [];
  const doses: DoseLog[][] = [];

  function recordChange(
    medication: Medication,
    date: LocalDate,
    dosage: string,
    previousDosage: string | null,
  ): void {
    const changedAt = resolveTimestamp(date, '06:00', timeZone);
    medicationChanges.push({
      id: createSampleId(1, medicationChanges.length),
      medicationId: medication.id,
      medicationName: medication.name,
      type: previousDosage === null ? 'started' : 'dosageChanged',
      dosage,
      previousDosage,
      changedAt,
      updatedAt: toInstant(getEpochMs(changedAt)),
    });
  }

  function answerDose(dose: ScheduledDose): DoseLog {
    const epochMs = getEpochMs(dose.scheduledAt) + Math.floor(getUniform(1, 20)) * MS_PER_MINUTE;
    if (epochMs > now.epochMs) return dose;
    const draw = getUniform(0, 1);
    if (draw > TAKEN_PROBABILITY + SKIPPED_PROBABILITY) return { ...dose, status: 'missed' };
    const status = draw > TAKEN_PROBABILITY ? 'skipped' : 'taken';
    return {
      ...dose,
      status,
      actedAt: toTimestamp({ epochMs, timeZone }),
      updatedAt: toInstant(epochMs),
    };
  }

  medicines.forEach(({ previousDosage, ...medicine }, index) => {
    const medication: Medication = {
      ...medicine,
      id: createSampleId(0, index),
      frequency: medicine.reminderTimes.length > 0 ? 'daily' : 'asNeeded',
      weekdays: [],
      previousSchedule: null,
      notes: '',
      active: true,
      createdAt,
      updatedAt: createdAt,
    };
    const firstDosage = previousDosage ?? medicine.dosage;
    medications.push(medication);
    recordChange(medication, range.startDate, firstDosage, null);
    if (previousDosage) recordChange(medication, changeDate, medicine.dosage, previousDosage);
    doses.push(
      generateDoses(medication, range, timeZone).map((dose) =>
        answerDose(dose.localDate < changeDate ? { ...dose, dosage: firstDosage } : dose),
      ),
    );
  });

  const doseSynchronization = {
    ...INITIAL_DOSE_SYNCHRONIZATION,
    synchronizedAt: toInstant(now.epochMs),
    timeZoneId: timeZone.id,
  };
  return { medications, medicationChanges, doses: doses.flat(), doseSynchronization };
}
