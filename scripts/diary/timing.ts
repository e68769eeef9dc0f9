import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { median } from 'd3-array';

setFlagsFromString('--expose-gc');
export const collectGarbage = runInNewContext('gc') as () => void;

/** Prepares one sample, outside the measured time, and returns the work to measure. */
export type SampleFactory = () => Promise<() => unknown> | (() => unknown);

/** Alternates between the factories, so that a change in the machine's speed affects all alike. */
export async function measureMediansMs(
  sampleCount: number,
  factories: readonly SampleFactory[],
): Promise<number[]> {
  const series = factories.map((createSample) => ({ createSample, durationsMs: [] as number[] }));
  collectGarbage();
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
    for (const { createSample, durationsMs } of series) {
      const run = await createSample();
      const startMs = performance.now();
      await run();
      durationsMs.push(performance.now() - startMs);
    }
  }
  return series.map(({ durationsMs }) => median(durationsMs) ?? NaN);
}
