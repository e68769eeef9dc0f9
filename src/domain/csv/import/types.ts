import type { Timestamp } from '../../dates/timestamp';
import type {
  Arm,
  MealContext,
  Mood,
  Position,
  PulseTag,
  SignalQuality,
} from '../../readings/types';
import type { UnitSystem } from '../../settings';
import type { DateCandidates, DateOrder } from '../cells/calendarDate';
import type { Quantity } from '../cells/quantity';
import type { ParsedTime } from '../cells/time';
import type { ImportedGlucoseUnit, ScaledPressureUnit, WeightUnit } from '../vocabulary/unitTerms';

export type SkipReason =
  | 'missingDate'
  | 'invalidDate'
  | 'invalidTime'
  | 'futureDate'
  | 'noMeasurement'
  | 'invalidValue'
  | 'outOfLimits'
  | 'incompletePressure'
  | 'systolicNotAboveDiastolic'
  | 'conflictingValues'
  | 'decimalStones'
  | 'extraCells'
  | 'controlTest'
  | 'summaryRow'
  | 'otherPerson';

export interface Problem {
  reason: SkipReason;
  /** The cells that caused it, as written. */
  text: string;
}

export interface SkippedRow extends Problem {
  lineNumber: number;
}

export interface Pressures {
  systolic: number;
  diastolic: number;
}

export interface PressureValues extends Pressures {
  metric: 'bloodPressure';
  pulse: number | null;
  position: Position | null;
  arm: Arm | null;
  mood: Mood | null;
}

export interface PulseValues {
  metric: 'pulse';
  bpm: number;
  tag: PulseTag | null;
  signalQuality: SignalQuality | null;
  durationSec: number;
}

export interface GlucoseValues {
  metric: 'glucose';
  valueMgDl: number;
  context: MealContext | null;
}

export interface WeightValues {
  metric: 'bmi';
  weightKg: number;
  /** Null when the file has no height. */
  heightCm: number | null;
  inputUnits: UnitSystem;
}

export type EntryValues = PressureValues | PulseValues | GlucoseValues | WeightValues;

/** One measurement of the file, in the diary's units. */
export interface ImportEntry {
  lineNumber: number;
  measuredAt: Timestamp;
  /** `absolute` is a UTC or epoch time, moved to the phone's zone; `missing` became 12:00. */
  timeKind: 'local' | 'absolute' | 'missing';
  isOwnExport: boolean;
  note: string;
  isNoteTruncated: boolean;
  values: EntryValues;
}

/** A glucose or weight value whose unit may be open. Several quantities are one value in two units. */
export type UnconvertedValues =
  | { metric: 'glucose'; quantities: Quantity[]; context: MealContext | null }
  | {
      metric: 'bmi';
      quantities: Quantity[];
      heightCm: number | null;
      inputUnits: UnitSystem | null;
    };

/** A blood pressure in cmHg or kPa. */
export interface ScaledPressureValues extends PressureValues {
  isScaled: true;
}

export type DraftValues = PressureValues | ScaledPressureValues | PulseValues | UnconvertedValues;

/** One of the two pressures, in a table that has one value per row. */
export interface PressureComponent {
  role: 'systolic' | 'diastolic';
  cell: string;
}

/** A measurement before the date order and the units are settled. */
export interface EntryDraft {
  lineNumber: number;
  date: DateCandidates;
  time: ParsedTime | null;
  /** The cell of a time zone column, or an empty string. */
  timeZoneText: string;
  isOwnExport: boolean;
  note: string;
  /** The cell of a person column, or an empty string. */
  person: string;
  values: DraftValues;
}

export interface ImportAnswers {
  dateOrder?: DateOrder;
  glucoseUnit?: ImportedGlucoseUnit;
  weightUnit?: WeightUnit;
  pressureUnit?: ScaledPressureUnit;
  /** A null name keeps the readings of every person. */
  person?: { name: string | null };
}

/** What the file leaves open. A question stays here once it is answered. */
export interface ImportQuestions {
  dateOrder?: { options: DateOrder[]; example: DateCandidates };
  glucoseUnit?: { exampleValue: number };
  weightUnit?: { exampleValue: number };
  pressureUnit?: { example: Pressures };
  person?: { options: string[] };
}

export function isProblem(result: object): result is Problem {
  return 'reason' in result;
}
