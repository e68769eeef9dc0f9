import { z } from 'zod';

import { WEEKDAYS } from '../dates/localDate';
import { PARTITIONED_COLLECTIONS } from '../diary';
import type { DamagedRow, ImportRecord } from '../diary';
import { createDoseId } from '../doses/schedule';
import { isAnswered } from '../doses/status';
import {
  DOSE_STATUSES,
  FREQUENCIES,
  MAX_DOSAGE_LENGTH,
  MAX_MEDICATION_NAME_LENGTH,
  MEDICATION_CHANGE_TYPES,
} from '../doses/types';
import type { DoseLog, Medication, MedicationChange } from '../doses/types';
import { DAY_PARTS } from '../monitoring/types';
import type { MonitoringPlan } from '../monitoring/types';
import type { NumberRange } from '../numbers';
import {
  classifyBloodPressure,
  DIASTOLIC_LIMITS,
  SYSTOLIC_LIMITS,
} from '../readings/bloodPressure';
import { calculateBmi, classifyBmi, HEIGHT_LIMITS_CM, WEIGHT_LIMITS_KG } from '../readings/bmi';
import { classifyGlucose, GLUCOSE_LIMITS } from '../readings/glucose';
import { ENTERED_PULSE_LIMITS } from '../readings/pulse';
import {
  ARMS,
  BMI_CATEGORIES,
  BP_CATEGORIES,
  GLUCOSE_RANGES,
  MAX_NOTE_LENGTH,
  MEAL_CONTEXTS,
  MOODS,
  POSITIONS,
  PULSE_TAGS,
  SIGNAL_QUALITIES,
} from '../readings/types';
import type { BMIEntry, BPReading, GlucoseReading, PulseReading } from '../readings/types';
import { GLUCOSE_UNITS, HOME_GUIDELINES, LANGUAGES, UNIT_SYSTEMS } from '../settings';

import type { BackupSettings } from './types';

/** Forms apply a limit in the unit entered, so the stored value can lie just outside it. */
const CONVERSION_TOLERANCE = 0.01;
const MAX_ID_LENGTH = 100;

const ID = z.string().min(1).max(MAX_ID_LENGTH);
const LOCAL_DATE = z.iso.date();
const LOCAL_TIME = z.iso.time({ precision: -1 });
const TIMESTAMP = z.iso.datetime({ offset: true, precision: 0 });
export const INSTANT = z.iso.datetime({ precision: 3 });
const NOTE = z.string().max(MAX_NOTE_LENGTH);
const MEDICATION_NAME = z.string().min(1).max(MAX_MEDICATION_NAME_LENGTH);
const DOSAGE = z.string().max(MAX_DOSAGE_LENGTH);

function createIntegerSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.int().min(min).max(max);
}

function createConvertedSchema({ min, max }: NumberRange): z.ZodNumber {
  return z
    .number()
    .min(min * (1 - CONVERSION_TOLERANCE))
    .max(max * (1 + CONVERSION_TOLERANCE));
}

const READING_BASE = z.object({
  id: ID,
  measuredAt: TIMESTAMP,
  note: NOTE,
  createdAt: INSTANT,
  updatedAt: INSTANT,
  importId: ID.optional(),
});

// Derived fields are computed again, so that a figure and its category agree in an edited file.
export const BP_READING: z.ZodType<BPReading> = READING_BASE.extend({
  systolic: createIntegerSchema(SYSTOLIC_LIMITS),
  diastolic: createIntegerSchema(DIASTOLIC_LIMITS),
  pulse: createIntegerSchema(ENTERED_PULSE_LIMITS).nullable(),
  position: z.enum(POSITIONS).nullable(),
  arm: z.enum(ARMS).nullable(),
  mood: z.enum(MOODS).nullable(),
  category: z.enum(BP_CATEGORIES),
})
  .refine(({ systolic, diastolic }) => systolic > diastolic, 'systolic must exceed diastolic')
  .overwrite((reading) => ({ ...reading, category: classifyBloodPressure(reading) }));

export const PULSE_READING: z.ZodType<PulseReading> = READING_BASE.extend({
  bpm: createIntegerSchema(ENTERED_PULSE_LIMITS),
  durationSec: z.number().nonnegative(),
  signalQuality: z.enum(SIGNAL_QUALITIES).nullable(),
  tag: z.enum(PULSE_TAGS).nullable(),
});

export const GLUCOSE_READING: z.ZodType<GlucoseReading> = READING_BASE.extend({
  valueMgDl: createConvertedSchema(GLUCOSE_LIMITS.mgDl),
  context: z.enum(MEAL_CONTEXTS).nullable(),
  range: z.enum(GLUCOSE_RANGES).nullable(),
}).overwrite((reading) => ({
  ...reading,
  range: classifyGlucose(reading.valueMgDl, reading.context),
}));

export const BMI_ENTRY: z.ZodType<BMIEntry> = READING_BASE.extend({
  heightCm: createConvertedSchema(HEIGHT_LIMITS_CM),
  weightKg: createConvertedSchema(WEIGHT_LIMITS_KG),
  bmi: z.number(),
  category: z.enum(BMI_CATEGORIES),
  inputUnits: z.enum(UNIT_SYSTEMS),
}).overwrite((entry) => {
  const bmi = calculateBmi(entry.heightCm, entry.weightKg);
  return { ...entry, bmi, category: classifyBmi(bmi) };
});

/** With this id rule, a merge by id is a merge by medication, date and time. */
function isConsistentDose(dose: DoseLog): boolean {
  if (isAnswered(dose) && dose.actedAt === null) return false;
  if (dose.reminderTime === null) return dose.scheduledAt === null && isAnswered(dose);
  return (
    dose.scheduledAt !== null &&
    dose.id === createDoseId(dose.medicationId, dose.localDate, dose.reminderTime)
  );
}

export const DOSE_LOG: z.ZodType<DoseLog> = z
  .object({
    id: ID,
    medicationId: ID,
    medicationName: MEDICATION_NAME,
    dosage: DOSAGE,
    localDate: LOCAL_DATE,
    reminderTime: LOCAL_TIME.nullable(),
    scheduledAt: TIMESTAMP.nullable(),
    status: z.enum(DOSE_STATUSES),
    actedAt: TIMESTAMP.nullable(),
    updatedAt: INSTANT,
  })
  .refine(isConsistentDose, 'id, reminderTime, scheduledAt, status and actedAt must agree');

function hasNoDuplicates(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

const SCHEDULE = z.object({
  frequency: z.enum(FREQUENCIES),
  weekdays: z.array(z.literal(WEEKDAYS)).refine(hasNoDuplicates),
  reminderTimes: z.array(LOCAL_TIME).refine(hasNoDuplicates),
});

export const MEDICATION: z.ZodType<Medication> = SCHEDULE.extend({
  id: ID,
  name: MEDICATION_NAME,
  dosage: DOSAGE,
  previousSchedule: SCHEDULE.extend({ endDate: LOCAL_DATE }).nullable(),
  notes: NOTE,
  active: z.boolean(),
  createdAt: INSTANT,
  updatedAt: INSTANT,
});

export const MEDICATION_CHANGE: z.ZodType<MedicationChange> = z.object({
  id: ID,
  medicationId: ID,
  medicationName: MEDICATION_NAME,
  type: z.enum(MEDICATION_CHANGE_TYPES),
  dosage: DOSAGE,
  previousDosage: DOSAGE.nullable(),
  changedAt: TIMESTAMP,
  updatedAt: INSTANT,
});

export const MONITORING_PLAN: z.ZodType<MonitoringPlan> = z.object({
  id: ID,
  startDate: LOCAL_DATE,
  morningTime: LOCAL_TIME,
  eveningTime: LOCAL_TIME,
  sessions: z.array(
    z.object({ date: LOCAL_DATE, dayPart: z.enum(DAY_PARTS), readingIds: z.array(ID) }),
  ),
  stoppedOn: LOCAL_DATE.nullable(),
  createdAt: INSTANT,
  updatedAt: INSTANT,
});

export const IMPORT_RECORD: z.ZodType<ImportRecord> = z.object({
  id: ID,
  fileName: z.string(),
  readingCount: z.int().nonnegative(),
  importedAt: INSTANT,
});

export const DAMAGED_ROW: z.ZodType<DamagedRow> = z.object({
  collection: z.enum([
    ...PARTITIONED_COLLECTIONS,
    'medications',
    'medicationChanges',
    'monitoringPlans',
    'imports',
    'damagedRows',
    'doseSynchronization',
    'backupStatus',
    'settings',
  ]),
  partitionKey: z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
    .nullable(),
});

export const BACKUP_SETTINGS: z.ZodType<BackupSettings> = z.object({
  language: z.enum(LANGUAGES),
  unitSystem: z.enum(UNIT_SYSTEMS),
  glucoseUnit: z.enum(GLUCOSE_UNITS),
  analyticsEnabled: z.boolean(),
  showsMedicineNames: z.boolean().nullable(),
  homeGuideline: z.enum(HOME_GUIDELINES),
});
