import { getEpochMs, toInstant } from '../../src/domain/dates/timestamp';
import type { Timestamp } from '../../src/domain/dates/timestamp';
import { classifyBloodPressure } from '../../src/domain/readings/bloodPressure';
import { calculateBmi, classifyBmi } from '../../src/domain/readings/bmi';
import { classifyGlucose } from '../../src/domain/readings/glucose';
import type {
  BMIEntry,
  BPReading,
  GlucoseReading,
  PulseReading,
  ReadingBase,
} from '../../src/domain/readings/types';

const DEFAULT_MEASURED_AT = '2027-01-12T08:00:00+05:00';

let readingCount = 0;

function createReadingBase(measuredAt: Timestamp = DEFAULT_MEASURED_AT): ReadingBase {
  readingCount += 1;
  const createdAt = toInstant(getEpochMs(measuredAt));
  const id = `00000000-0000-4000-9000-${String(readingCount).padStart(12, '0')}`;
  return { id, measuredAt, note: '', createdAt, updatedAt: createdAt };
}

export function buildBPReading(fields: Partial<BPReading> = {}): BPReading {
  const { systolic = 128, diastolic = 82 } = fields;
  return {
    ...createReadingBase(fields.measuredAt),
    systolic,
    diastolic,
    pulse: null,
    position: 'sitting',
    arm: 'left',
    mood: null,
    category: classifyBloodPressure({ systolic, diastolic }),
    ...fields,
  };
}

export function buildPulseReading(fields: Partial<PulseReading> = {}): PulseReading {
  return {
    ...createReadingBase(fields.measuredAt),
    bpm: 68,
    durationSec: 25,
    signalQuality: 'good',
    tag: null,
    ...fields,
  };
}

export function buildGlucoseReading(fields: Partial<GlucoseReading> = {}): GlucoseReading {
  const { valueMgDl = 95, context = 'fasting' } = fields;
  return {
    ...createReadingBase(fields.measuredAt),
    valueMgDl,
    context,
    range: classifyGlucose(valueMgDl, context),
    ...fields,
  };
}

export function buildBMIEntry(fields: Partial<BMIEntry> = {}): BMIEntry {
  const { heightCm = 178, weightKg = 81.6 } = fields;
  const bmi = calculateBmi(heightCm, weightKg);
  return {
    ...createReadingBase(fields.measuredAt),
    heightCm,
    weightKg,
    bmi,
    category: classifyBmi(bmi),
    inputUnits: 'metric',
    ...fields,
  };
}
