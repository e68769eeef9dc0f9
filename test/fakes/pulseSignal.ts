import { clampToRange } from '../../src/domain/numbers';
import type { FrameSample } from '../../src/domain/pulse/types';

import type { NoiseColor } from './random';
import { createNoiseSource, createRandom } from './random';

/** `dim` is a finger that misses the flash; `saturated` clips red and leaves the pulse in green. */
export type FingerState = 'present' | 'absent' | 'dim' | 'saturated';

/** The options that can change while a signal is streaming. */
export interface PulseSignalSettings {
  bpm: number;
  finger: FingerState;
  framesPerSecond: number;
  /** Largest deviation of a timestamp from its nominal time; keep below half a frame. */
  jitterMs: number;
  /** Fall of red at each beat, in levels of 0 to 255. Use 0 for noise only. */
  pulseAmplitude: number;
  /** Height of the dicrotic wave relative to the systolic wave. */
  dicroticRatio: number;
  /** Standard deviation of the noise, in levels. */
  noiseAmplitude: number;
  /** Largest relative deviation of a beat interval; 0.3 resembles atrial fibrillation. */
  rhythmIrregularity: number;
  /** Added to red, and in proportion to the other channels; change it to make a level step. */
  levelOffset: number;
}

export interface PulseSignalOptions extends PulseSignalSettings {
  seed: number;
  startTimestampMs: number;
  noiseColor: NoiseColor;
}

export interface PulseSignal {
  /** The frame that follows the previous one at `framesPerSecond`. */
  getNextFrame: () => FrameSample;
  /** The next `durationMs` of frames. */
  getNextFrames: (durationMs: number) => FrameSample[];
  /** For callers with a clock of their own; `timestampMs` must increase between calls. */
  getFrameAt: (timestampMs: number) => FrameSample;
  updateSettings: (changes: Partial<PulseSignalSettings>) => void;
}

const DEFAULT_OPTIONS: PulseSignalOptions = {
  bpm: 72,
  finger: 'present',
  framesPerSecond: 30,
  jitterMs: 2,
  pulseAmplitude: 3,
  dicroticRatio: 0.3,
  noiseAmplitude: 0.05,
  rhythmIrregularity: 0.01,
  levelOffset: 0,
  seed: 1,
  startTimestampMs: 0,
  noiseColor: 'white',
};

const BASE_LEVELS: Record<FingerState, Omit<FrameSample, 'timestampMs'>> = {
  present: { red: 210, green: 45, blue: 20 },
  absent: { red: 105, green: 110, blue: 100 },
  dim: { red: 125, green: 25, blue: 12 },
  saturated: { red: 300, green: 70, blue: 20 },
};
const LEVEL_RANGE = { min: 0, max: 255 };
const GREEN_GAIN = 0.5;
const BLUE_GAIN = 0.1;
const BREATH_PERIOD_MS = 4300;
/** Baseline movement from breathing, relative to `pulseAmplitude`. */
const BREATH_RATIO = 0.3;
/** Earlier beats whose tails still overlap the current one. */
const OVERLAPPING_BEAT_COUNT = 3;

function calculateGaussian(timeMs: number, centerMs: number, widthMs: number): number {
  return Math.exp(-0.5 * ((timeMs - centerMs) / widthMs) ** 2);
}

/** Blood volume `elapsedMs` after a beat's onset: a steep rise, a dicrotic wave and a runoff. */
function calculateBeatShape(elapsedMs: number, settings: PulseSignalSettings): number {
  // Systole shortens with the square root of the interval (Bazett); the times are for 60 BPM.
  const timeMs = elapsedMs * Math.sqrt(settings.bpm / 60);
  const systolicWave = calculateGaussian(timeMs, 180, timeMs < 180 ? 55 : 95);
  const dicroticWave = calculateGaussian(timeMs, 480, timeMs < 480 ? 70 : 130);
  return systolicWave + settings.dicroticRatio * dicroticWave;
}

/** A deterministic stream of fingertip frames. */
export function createPulseSignal(options: Partial<PulseSignalOptions> = {}): PulseSignal {
  let settings = { ...DEFAULT_OPTIONS, ...options };
  const random = createRandom(settings.seed);
  const getRedNoise = createNoiseSource(settings.noiseColor, random);
  const getGreenNoise = createNoiseSource(settings.noiseColor, random);
  let nominalTimestampMs = settings.startTimestampMs;
  let beats: { onsetMs: number; height: number }[] = [];
  let intervalRatio = 1;
  let nextOnsetMs: number | null = null;

  function getBloodVolume(timestampMs: number): number {
    const meanIntervalMs = 60_000 / settings.bpm;
    nextOnsetMs ??= timestampMs - random.getUniform(1, 2) * meanIntervalMs;
    while (nextOnsetMs <= timestampMs) {
      // The heart fills for longer in a longer interval, so the next beat is higher.
      beats = [
        ...beats.slice(-OVERLAPPING_BEAT_COUNT),
        { onsetMs: nextOnsetMs, height: intervalRatio },
      ];
      intervalRatio = 1 + settings.rhythmIrregularity * random.getUniform(-1, 1);
      nextOnsetMs += meanIntervalMs * intervalRatio;
    }
    const breath = BREATH_RATIO * Math.sin((2 * Math.PI * timestampMs) / BREATH_PERIOD_MS);
    return beats.reduce(
      (sum, { onsetMs, height }) =>
        sum + height * calculateBeatShape(timestampMs - onsetMs, settings),
      breath,
    );
  }

  function getFrameAt(timestampMs: number): FrameSample {
    const { finger, pulseAmplitude, noiseAmplitude, levelOffset } = settings;
    const bloodVolume = getBloodVolume(timestampMs);
    const change = levelOffset - (finger === 'absent' ? 0 : pulseAmplitude * bloodVolume);
    const { red, green, blue } = BASE_LEVELS[finger];
    const greenChange = GREEN_GAIN * (change + noiseAmplitude * getGreenNoise());
    return {
      timestampMs,
      red: clampToRange(red + change + noiseAmplitude * getRedNoise(), LEVEL_RANGE),
      green: clampToRange(green + greenChange, LEVEL_RANGE),
      blue: clampToRange(blue + BLUE_GAIN * change, LEVEL_RANGE),
    };
  }

  function getNextFrame(): FrameSample {
    const timestampMs = nominalTimestampMs + settings.jitterMs * random.getUniform(-1, 1);
    nominalTimestampMs += 1000 / settings.framesPerSecond;
    return getFrameAt(timestampMs);
  }

  return {
    getNextFrame,
    getNextFrames: (durationMs) =>
      Array.from(
        { length: Math.round((durationMs * settings.framesPerSecond) / 1000) },
        getNextFrame,
      ),
    getFrameAt,
    updateSettings: (changes) => {
      settings = { ...settings, ...changes };
    },
  };
}

/** `durationMs` of frames. A whole check needs slightly more than 25 s. */
export function generatePulseFrames(
  durationMs: number,
  options: Partial<PulseSignalOptions> = {},
): FrameSample[] {
  return createPulseSignal(options).getNextFrames(durationMs);
}

/** Frames that pass the finger rule and hold no pulse. */
export function generateNoiseFrames(
  durationMs: number,
  options: Partial<PulseSignalOptions> = {},
): FrameSample[] {
  return generatePulseFrames(durationMs, { noiseAmplitude: 1, ...options, pulseAmplitude: 0 });
}
