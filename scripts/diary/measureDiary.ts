// Entry point for runJitless. Prints a DiaryBenchmark as JSON.
import { openFixture, storeHeavyDiary, waitUntilIdle } from './fixture';
import type { StoredFixture } from './fixture';
import { OPERATIONS } from './operations';
import { collectGarbage } from './timing';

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

async function measureDiary(): Promise<DiaryBenchmark> {
  const benchmark: DiaryBenchmark = { timings: [], sizes: [] };
  const fixtures = [];
  // Heap use comes first, while no operation has left objects for the collector to release.
  for (const yearCount of YEAR_COUNTS) {
    const stored = await storeHeavyDiary(yearCount);
    await waitUntilIdle();
    benchmark.sizes.push({ yearCount, ...(await measureSize(stored)) });
    fixtures.push({ yearCount, stored });
  }
  for (const { yearCount, stored } of fixtures) {
    for (const { name, measure, measureBaseline } of OPERATIONS) {
      const opened = await openFixture(stored.rows);
      const durationMs = await measure(opened, stored);
      const baselineMs = (await measureBaseline?.(opened, stored)) ?? null;
      benchmark.timings.push({ operation: name, yearCount, durationMs, baselineMs });
    }
  }
  return benchmark;
}

void measureDiary().then((benchmark) => console.log(JSON.stringify(benchmark)));
