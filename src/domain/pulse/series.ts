import { convertToSampleCount } from './filters';

/** Holds at least one beat at 30 BPM. */
const BLOCK_LENGTH = convertToSampleCount(2000);
const NEIGHBOR_BLOCK_COUNT = 5;

export interface Peak {
  /** Fractional: interpolated between samples. */
  index: number;
  height: number;
}

/** Returns 0 for no values. The native sort of a typed array is fast without a JIT compiler. */
export function calculateMedian(values: ArrayLike<number>): number {
  const sorted = new Float64Array(values).sort();
  return ((sorted[(sorted.length - 1) >> 1] ?? 0) + (sorted[sorted.length >> 1] ?? 0)) / 2;
}

/** Local maxima, refined by a parabola through each and its two neighbors. */
export function detectPeaks(samples: Float64Array): Peak[] {
  const peaks: Peak[] = [];
  for (let index = 1; index < samples.length - 1; index++) {
    const before = samples[index - 1] ?? 0;
    const center = samples[index] ?? 0;
    const after = samples[index + 1] ?? 0;
    if (center <= before || center < after) continue;
    const offset = (after - before) / (2 * (2 * center - before - after));
    peaks.push({ index: index + offset, height: center + ((after - before) * offset) / 4 });
  }
  return peaks;
}

/**
 * The height of an ordinary peak around each sample: the median of the maxima of the nearest
 * blocks. It follows a lasting change of amplitude and ignores an artifact of two blocks.
 */
export function calculateEnvelope(samples: Float64Array): Float64Array {
  const blockCount = Math.max(1, Math.floor(samples.length / BLOCK_LENGTH));
  const getBlockStart = (block: number): number =>
    Math.floor((block * samples.length) / blockCount);
  const maxima = Array.from({ length: blockCount }, (_, block) =>
    Math.max(0, ...samples.subarray(getBlockStart(block), getBlockStart(block + 1))),
  );
  const envelope = new Float64Array(samples.length);
  maxima.forEach((_, block) => {
    const centeredFirst = block - Math.floor(NEIGHBOR_BLOCK_COUNT / 2);
    const first = Math.max(0, Math.min(centeredFirst, blockCount - NEIGHBOR_BLOCK_COUNT));
    const height = calculateMedian(maxima.slice(first, first + NEIGHBOR_BLOCK_COUNT));
    envelope.fill(height, getBlockStart(block), getBlockStart(block + 1));
  });
  return envelope;
}
