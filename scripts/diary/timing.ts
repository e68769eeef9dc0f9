import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { median } from 'd3-array';

setFlagsFromString('--expose-gc');
export const collectGarbage = runInNewContext('gc') as () => void;

/** Prepares one sample, outside the measured time, and returns the work to measure. */
export type SampleFactory = () => Promise<() => unknown> | (() => unknown);

export async function measureMedianMs(
  sampleCount: number,
  createSample: SampleFactory,
): Promise<number> {
  const durationsMs: number[] = [];
  collectGarbage();
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
    const run = await createSample();
    const startMs = performance.now();
    await run();
    durationsMs.push(performance.now() - startMs);
  }
  return median(durationsMs) ?? NaN;
}
