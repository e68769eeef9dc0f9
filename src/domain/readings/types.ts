import type { Instant, Timestamp } from '../dates/timestamp';
import type { UnitSystem } from '../settings';

export const METRICS = ['bloodPressure', 'pulse', 'glucose', 'bmi'] as const;
export type Metric = (typeof METRICS)[number];

export const MAX_NOTE_LENGTH = 500;

export const SIGNAL_QUALITIES = ['good', 'fair', 'poor'] as const;
export type SignalQuality = (typeof SIGNAL_QUALITIES)[number];

export const PULSE_TAGS = ['rest', 'exercise', 'other'] as const;
export type PulseTag = (typeof PULSE_TAGS)[number];

export const POSITIONS = ['sitting', 'standing', 'lying'] as const;
export type Position = (typeof POSITIONS)[number];

export const ARMS = ['left', 'right'] as const;
export type Arm = (typeof ARMS)[number];

export const MOODS = ['good', 'calm', 'tired', 'stressed', 'unwell'] as const;
export type Mood = (typeof MOODS)[number];

export const BP_CATEGORIES = ['normal', 'elevated', 'stage1', 'stage2', 'crisis'] as const;
export type BPCategory = (typeof BP_CATEGORIES)[number];

export const MEAL_CONTEXTS = ['fasting', 'beforeMeal', 'afterMeal', 'random'] as const;
export type MealContext = (typeof MEAL_CONTEXTS)[number];

export const GLUCOSE_RANGES = ['low', 'normal', 'prediabetes', 'high'] as const;
export type GlucoseRange = (typeof GLUCOSE_RANGES)[number];

export const BMI_CATEGORIES = ['under', 'normal', 'over', 'obese'] as const;
export type BMICategory = (typeof BMI_CATEGORIES)[number];

export interface ReadingBase {
  id: string;
  measuredAt: Timestamp;
  note: string;
  createdAt: Instant;
  updatedAt: Instant;
  /** Identifies the CSV import that added the reading, so that the import can be undone. */
  importId?: string;
}

export interface PulseReading extends ReadingBase {
  bpm: number;
  /** 0 when entered by hand or imported. */
  durationSec: number;
  /** Null when entered by hand or imported. */
  signalQuality: SignalQuality | null;
  tag: PulseTag | null;
}

export interface BPReading extends ReadingBase {
  systolic: number;
  diastolic: number;
  pulse: number | null;
  position: Position | null;
  arm: Arm | null;
  mood: Mood | null;
  category: BPCategory;
}

export interface GlucoseReading extends ReadingBase {
  valueMgDl: number;
  /** Null only on an imported reading. */
  context: MealContext | null;
  /** Null when context is null and the fasting and non-fasting scales disagree. */
  range: GlucoseRange | null;
}

export interface BMIEntry extends ReadingBase {
  heightCm: number;
  weightKg: number;
  bmi: number;
  category: BMICategory;
  inputUnits: UnitSystem;
}

export interface ReadingByMetric {
  bloodPressure: BPReading;
  pulse: PulseReading;
  glucose: GlucoseReading;
  bmi: BMIEntry;
}

export type Reading = ReadingByMetric[Metric];

export type ReadingLists = { [TMetric in Metric]: readonly ReadingByMetric[TMetric][] };
