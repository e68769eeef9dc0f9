import { addDays } from '../../src/domain/dates/localDate';
import { getToday, toInstant } from '../../src/domain/dates/timestamp';
import type { ZonedTime } from '../../src/domain/dates/timeZone';
import type { DiaryContents } from '../../test/fakes/diary';
import type { SampleName } from '../previewOptions';

import { addSampleGuidedWeek } from './sampleGuidedWeek';
import { createSampleMedications } from './sampleMedications';
import type { SampleMedicine } from './sampleMedications';
import { createSampleReadings } from './sampleReadings';
import type { MeasurementHours } from './sampleReadings';

interface UserProfile {
  hours: MeasurementHours;
  medicines: readonly SampleMedicine[];
}

const TYPICAL_DAY_COUNT = 120;

const TYPICAL_USER: UserProfile = {
  hours: { bloodPressure: [7, 20], pulse: [8], glucose: [6, 14], bmi: [7] },
  medicines: [
    { name: 'Amlodipine', dosage: '5 mg', previousDosage: '2.5 mg', reminderTimes: ['09:00'] },
    { name: 'Metformin', dosage: '500 mg', reminderTimes: ['08:00', '20:00'] },
    { name: 'Paracetamol', dosage: '500 mg', reminderTimes: [] },
  ],
};

/** Per day: 4 blood pressure, 2 pulse and 4 glucose readings and 16 doses. */
const HEAVY_USER: UserProfile = {
  hours: { bloodPressure: [7, 11, 17, 21], pulse: [8, 19], glucose: [6, 10, 14, 20], bmi: [7] },
  medicines: [
    'Apixaban',
    'Carvedilol',
    'Enalapril',
    'Famotidine',
    'Gabapentin',
    'Gliclazide',
    'Metformin',
    'Ranolazine',
  ].map((name) => ({ name, dosage: '1 tablet', reminderTimes: ['08:00', '20:00'] })),
};

function createContents(profile: UserProfile, dayCount: number, now: ZonedTime): DiaryContents {
  const today = getToday(now);
  const range = { startDate: addDays(today, 1 - dayCount), endDate: today };
  return {
    ...createSampleReadings(range, profile.hours, now),
    ...createSampleMedications(range, profile.medicines, now),
    backupStatus: { lastBackupAt: toInstant(now.epochMs), suggestionDismissedAt: null },
    settings: { glucoseUnit: 'mmolL', showsMedicineNames: true },
  };
}

export function createHeavyContents(yearCount: number, now: ZonedTime): DiaryContents {
  return createContents(HEAVY_USER, Math.round(yearCount * 365.25), now);
}

/** Generated values that end at now. */
export function createSampleContents(name: SampleName, now: ZonedTime): DiaryContents {
  switch (name) {
    case 'empty':
      return {};
    case 'sample':
      return addSampleGuidedWeek(createContents(TYPICAL_USER, TYPICAL_DAY_COUNT, now), now);
    case 'tenYears':
      return createHeavyContents(10, now);
  }
}
