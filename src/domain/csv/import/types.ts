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
import type { ImportedGlucoseUnit, WeightUnit } from '../vocabulary/unitTerms';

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
  | 'extraCells'
  | 'controlTest';

export interface Problem {
  reason: SkipReason;
  /** The cells that caused it, as written. */
  text: string;
}

export interface SkippedRow extends Problem {
  lineNumber: number;
}

export interface PressureValues {
  metric: 'bloodPressure';
  systolic: number;
  diastolic: number;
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

/** A measurement before the date order and the units are settled. */
export interface EntryDraft {
  lineNumber: number;
  date: DateCandidates;
  time: ParsedTime | null;
  /** The cell of a time zone column, or an empty string. */
  timeZoneText: string;
  isOwnExport: boolean;
  note: string;
  values: PressureValues | PulseValues | UnconvertedValues;
}

export interface ImportAnswers {
  dateOrder?: DateOrder;
  glucoseUnit?: ImportedGlucoseUnit;
  weightUnit?: WeightUnit;
}

/** What the file leaves open. A question stays here once it is answered. */
export interface ImportQuestions {
  dateOrder?: { options: DateOrder[]; example: DateCandidates };
  glucoseUnit?: { exampleValue: number };
  weightUnit?: { exampleValue: number };
}

export function isProblem(result: object): result is Problem {
  return 'reason' in result;
}
