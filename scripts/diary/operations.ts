import { readCsvFile } from '../../src/domain/csv/table/readCsvFile';
import { MS_PER_DAY } from '../../src/domain/dates/localDate';
import { ALL_DATES, getDateRange } from '../../src/domain/dates/period';
import type { DateRange } from '../../src/domain/dates/period';
import { getToday, toTimestamp } from '../../src/domain/dates/timestamp';
import { listPartitionKeys } from '../../src/domain/partitions';
import { ignoreProgress } from '../../src/domain/progress';
import { getReadingsInRange } from '../../src/domain/readings/queries';
import { METRICS } from '../../src/domain/readings/types';
import type { BPReading } from '../../src/domain/readings/types';
import { createReport } from '../../src/report/createReport';
import { selectHistory } from '../../src/store/selectors/history';
import { selectHomeCard } from '../../src/store/selectors/home';
import { selectWeekSummary } from '../../src/store/selectors/summary';
import { readingsChanged } from '../../src/store/slices/readingsSlice';
import { createBackup, readBackup, restoreBackup } from '../../src/store/thunks/backup';
import { shareReadingsCsv } from '../../src/store/thunks/csvExport';
import { importCsvEntries, previewCsvImport } from '../../src/store/thunks/csvImport';
import { saveReading } from '../../src/store/thunks/readings';
import { synchronizeDoses } from '../../src/store/thunks/synchronizeDoses';
import type { RootState } from '../../src/store/types';
import { buildBPReading } from '../../test/fakes/readings';

import { openBaselineStore } from './baseline';
import { openFixture, waitUntilIdle } from './fixture';
import type { OpenedFixture, StoredFixture } from './fixture';
import { collectGarbage, measureMedianMs } from './timing';

const SAMPLE_COUNTS = { quick: 201, moderate: 21, slow: 5 };

type Measurement = (opened: OpenedFixture, stored: StoredFixture) => Promise<number>;

export interface Operation {
  name: string;
  measure: Measurement;
  measureBaseline?: Measurement;
}

function createReading({ fakes }: OpenedFixture): BPReading {
  return buildBPReading({ measuredAt: toTimestamp(fakes.clock.getNow()) });
}

function measureSelector(
  sampleCount: number,
  select: (state: RootState, week: DateRange) => unknown,
): Measurement {
  return ({ store, fakes }) => {
    const week = getDateRange('week', getToday(fakes.clock.getNow()));
    return measureMedianMs(sampleCount, () => {
      for (const selector of [selectHomeCard, selectHistory, selectWeekSummary]) {
        selector.clearCache();
        selector.memoizedResultFunc.clearCache();
      }
      return () => select(store.getState(), week);
    });
  };
}

/** Each sample of slow work starts without the garbage of the one before. */
function measureSlow(run: () => unknown): Promise<number> {
  return measureMedianMs(SAMPLE_COUNTS.slow, () => {
    collectGarbage();
    return run;
  });
}

/** Measures reading the last shared file into an empty diary. */
function measureFileInput(
  source: OpenedFixture,
  readFile: (bytes: Uint8Array, target: OpenedFixture) => Promise<unknown>,
): Promise<number> {
  const bytes = source.readSharedFile();
  return measureMedianMs(SAMPLE_COUNTS.slow, async () => {
    const target = await openFixture();
    collectGarbage();
    return () => readFile(bytes, target);
  });
}

export const OPERATIONS: Operation[] = [
  {
    name: 'loadDiary',
    measure: (_, { rows }) => measureSlow(() => openFixture(rows)),
    measureBaseline: (_, { baselineRows }) =>
      measureSlow(() => openBaselineStore(new Map(baselineRows))),
  },
  {
    name: 'saveReading',
    measure: (opened) =>
      measureMedianMs(SAMPLE_COUNTS.moderate, async () => {
        await waitUntilIdle();
        return () => opened.store.dispatch(saveReading('bloodPressure', createReading(opened)));
      }),
    measureBaseline: async (opened, { baselineRows }) => {
      const { save } = await openBaselineStore(new Map(baselineRows));
      return measureMedianMs(
        SAMPLE_COUNTS.moderate,
        () => () =>
          save(readingsChanged({ metric: 'bloodPressure', saved: [createReading(opened)] })),
      );
    },
  },
  {
    name: 'selectHomeCards',
    measure: measureSelector(SAMPLE_COUNTS.quick, (state) =>
      METRICS.map((metric) => selectHomeCard(state, metric)),
    ),
  },
  {
    name: 'selectWeekHistory',
    measure: measureSelector(SAMPLE_COUNTS.quick, (state, week) =>
      selectHistory(state, 'bloodPressure', week),
    ),
  },
  { name: 'selectWeekSummary', measure: measureSelector(SAMPLE_COUNTS.quick, selectWeekSummary) },
  {
    name: 'synchronizeDoses',
    // The first run of a day: it marks missed doses, adds a day and writes.
    measure: ({ store, fakes }) =>
      measureMedianMs(SAMPLE_COUNTS.moderate, () => {
        fakes.clock.advanceBy(MS_PER_DAY);
        fakes.notificationScheduler.deliverDue();
        return () => store.dispatch(synchronizeDoses());
      }),
  },
  {
    name: 'selectAllHistory',
    measure: measureSelector(SAMPLE_COUNTS.moderate, (state) =>
      selectHistory(state, 'bloodPressure', ALL_DATES),
    ),
  },
  {
    name: 'createReport',
    measure: ({ store, fakes }) => {
      const { diary } = store.getState();
      const now = fakes.clock.getNow();
      const range = {
        startDate: `${listPartitionKeys(diary.bloodPressure)[0]}-01`,
        endDate: getToday(now),
      };
      const choices = {
        range,
        metrics: METRICS,
        includesMedications: true,
        includesNotes: true,
        personName: '',
      };
      const environment = {
        now,
        locale: fakes.system.getLocale(),
        fonts: [],
        printerAppliesMargins: false,
      };
      return measureSlow(() => createReport(diary, { ...choices, ...environment }));
    },
  },
  {
    name: 'createBackup',
    measure: ({ store }) => measureSlow(() => store.dispatch(createBackup())),
  },
  {
    name: 'restoreBackup',
    measure: async (opened) => {
      await opened.store.dispatch(createBackup());
      return measureFileInput(opened, async (bytes, { store }) => {
        const file = {
          name: 'backup.json',
          byteCount: bytes.length,
          readBytes: () => Promise.resolve(bytes),
        };
        await store.dispatch(restoreBackup(await readBackup(file)));
      });
    },
  },
  {
    name: 'importCsv',
    measure: async (opened) => {
      const { diary } = opened.store.getState();
      const readings = METRICS.flatMap((metric) => getReadingsInRange(diary, metric, ALL_DATES));
      await opened.store.dispatch(shareReadingsCsv(readings, ignoreProgress));
      return measureFileInput(opened, async (bytes, { store }) => {
        const tables = await readCsvFile(bytes, null, ignoreProgress);
        const { entries } = await store.dispatch(previewCsvImport(tables, {}, ignoreProgress));
        if (entries.length !== readings.length) {
          throw new Error(`Previewed entryCount=${entries.length}; expected ${readings.length}`);
        }
        await store.dispatch(
          importCsvEntries({ fileName: 'readings.csv', entries, heightCm: null }, ignoreProgress),
        );
      });
    },
  },
];
