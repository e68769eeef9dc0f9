import type { NumberRange } from '../numbers';

/** Every channel is resampled to this rate, whatever the camera delivers. */
export const SAMPLE_RATE_HZ = 30;
export const SAMPLE_INTERVAL_MS = 1000 / SAMPLE_RATE_HZ;

/** Takes consecutive samples and keeps state between calls. */
type Filter = (sample: number) => number;

export function convertToSampleCount(durationMs: number): number {
  return Math.round(durationMs / SAMPLE_INTERVAL_MS);
}

/** A second-order Butterworth section, by the bilinear transform. */
export function createButterworthFilter(type: 'lowPass' | 'highPass', cutoffHz: number): Filter {
  const warped = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  const a0 = 1 + Math.SQRT2 * warped + warped ** 2;
  const a1 = (2 * (warped ** 2 - 1)) / a0;
  const a2 = (1 - Math.SQRT2 * warped + warped ** 2) / a0;
  const b0 = (type === 'lowPass' ? warped ** 2 : 1) / a0;
  const b1 = type === 'lowPass' ? 2 * b0 : -2 * b0;
  let firstState = 0;
  let secondState = 0;
  return (sample) => {
    const output = b0 * sample + firstState;
    firstState = b1 * sample - a1 * output + secondState;
    secondState = b0 * sample - a2 * output;
    return output;
  };
}

/** Sums slopes into a level that decays to 0 with `timeConstantMs`, so that drift cannot build up. */
export function createLeakyIntegrator(timeConstantMs: number): Filter {
  const retention = Math.exp(-SAMPLE_INTERVAL_MS / timeConstantMs);
  let level = 0;
  return (slope) => {
    level = retention * level + slope;
    return level;
  };
}

/** Filters forward and then backward, which cancels the delay and keeps peak times. */
export function applyBandPass(samples: Float64Array, bandHz: NumberRange): Float64Array {
  const filterAndReverse = (input: Float64Array): Float64Array =>
    input
      .map(createButterworthFilter('highPass', bandHz.min))
      .map(createButterworthFilter('lowPass', bandHz.max))
      .reverse();
  return filterAndReverse(filterAndReverse(samples));
}
