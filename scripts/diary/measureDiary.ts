// Entry point for runJitless. Prints a DiaryBenchmark as JSON.
import { openFixture, storeHeavyDiary, waitUntilIdle } from './fixture';
import type { StoredFixture } from './fixture';
import { OPERATIONS } from './operations';
import type { Operation } from './operations';
import { collectGarbage, measureMediansMs } from './timing';

export interface Timing {
  operation: string;
  yearCount: number;
  durationMs: number;
  baselineMs: number | null;
}

export interface DiaryBenchmark {
  timings: Timing[];
  sizes: { yearCount: number; recordCount: number; heapBytes: number }[];
}

const YEAR_COUNTS = [1, 10];

function getHeapBytes(): number {
  collectGarbage();
  return process.memoryUsage().heapUsed;
}

async function measureSize({
  rows,
}: StoredFixture): Promise<{ recordCount: number; heapBytes: number }> {
  const heapBytesBefore = getHeapBytes();
  const { store } = await openFixture(rows);
  const heapBytes = getHeapBytes() - heapBytesBefore;
  const { bloodPressure, pulse, glucose, bmi, doses } = store.getState().diary;
  const partitions = [bloodPressure, pulse, glucose, bmi, doses].flatMap<readonly unknown[]>(
    Object.values,
  );
  return { recordCount: partitions.flat().length, heapBytes };
}

async function measureOperation(
  { name, sampleCount, prepare, prepareBaseline }: Operation,
  fixtures: readonly StoredFixture[],
): Promise<Timing[]> {
  async function measureAllSizes(prepareSamples: Operation['prepare']): Promise<number[]> {
    const factories = [];
    for (const stored of fixtures)
      factories.push(await prepareSamples(await openFixture(stored.rows), stored));
    return measureMediansMs(sampleCount, factories);
  }

  const durationsMs = await measureAllSizes(prepare);
  const baselinesMs = prepareBaseline ? await measureAllSizes(prepareBaseline) : [];
  return YEAR_COUNTS.map((yearCount, index) => ({
    operation: name,
    yearCount,
    durationMs: durationsMs[index] ?? NaN,
    baselineMs: baselinesMs[index] ?? null,
  }));
}

async function measureDiary(): Promise<DiaryBenchmark> {
  const benchmark: DiaryBenchmark = { timings: [], sizes: [] };
  const fixtures: StoredFixture[] = [];
  // Heap use comes first, while no operation has left objects for the collector to release.
  for (const yearCount of YEAR_COUNTS) {
    const stored = await storeHeavyDiary(yearCount);
    await waitUntilIdle();
    benchmark.sizes.push({ yearCount, ...(await measureSize(stored)) });
    fixtures.push(stored);
  }
  for (const operation of OPERATIONS)
    benchmark.timings.push(...(await measureOperation(operation, fixtures)));
  return benchmark;
}

void measureDiary().then((benchmark) => console.log(JSON.stringify(benchmark)));
