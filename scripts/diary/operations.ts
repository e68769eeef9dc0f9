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
import type { AppStore, RootState } from '../../src/store/types';
import { buildBPReading } from '../../test/fakes/readings';

import { openBaselineStore } from './baseline';
import { openFixture, waitUntilIdle } from './fixture';
import type { OpenedFixture, StoredFixture } from './fixture';
import { collectGarbage } from './timing';
import type { SampleFactory } from './timing';

const SAMPLE_COUNTS = { quick: 201, moderate: 21, slow: 7 };

type Preparation = (
  opened: OpenedFixture,
  stored: StoredFixture,
) => SampleFactory | Promise<SampleFactory>;

export interface Operation {
  name: string;
  sampleCount: number;
  prepare: Preparation;
  prepareBaseline?: Preparation;
}

function createReading({ fakes }: OpenedFixture): BPReading {
  return buildBPReading({ measuredAt: toTimestamp(fakes.clock.getNow()) });
}

/** Each sample of slow work starts without the garbage of the one before. */
function sampleAfterCollection(run: () => unknown): SampleFactory {
  return () => {
    collectGarbage();
    return run;
  };
}

function prepareSelector(select: (state: RootState, week: DateRange) => unknown): Preparation {
  return ({ store, fakes }) => {
    const week = getDateRange('week', getToday(fakes.clock.getNow()));
    return () => {
      for (const selector of [selectHomeCard, selectHistory, selectWeekSummary]) {
        selector.clearCache();
        selector.memoizedResultFunc.clearCache();
      }
      return () => select(store.getState(), week);
    };
  };
}

const prepareSave: Preparation = (opened) => async () => {
  await waitUntilIdle();
  return () => opened.store.dispatch(saveReading('bloodPressure', createReading(opened)));
};

const prepareBaselineSave: Preparation = async (opened, { baselineRows }) => {
  const { save } = await openBaselineStore(new Map(baselineRows));
  return () => () =>
    save(readingsChanged({ metric: 'bloodPressure', saved: [createReading(opened)] }));
};

/** The first run of a day, which marks missed doses, adds a day and writes. */
const prepareSynchronization: Preparation =
  ({ store, fakes }) =>
  () => {
    fakes.clock.advanceBy(MS_PER_DAY);
    fakes.notificationScheduler.deliverDue();
    return () => store.dispatch(synchronizeDoses());
  };

/** Every metric over the whole diary. */
const prepareReport: Preparation = ({ store, fakes }) => {
  const { diary } = store.getState();
  const now = fakes.clock.getNow();
  const options = {
    range: { startDate: `${listPartitionKeys(diary.bloodPressure)[0]}-01`, endDate: getToday(now) },
    metrics: METRICS,
    includesMedications: true,
    includesNotes: true,
    personName: '',
    now,
    locale: fakes.system.getLocale(),
    fonts: [],
    printerAppliesMargins: false,
  };
  return sampleAfterCollection(() => createReport(diary, options));
};

function sampleOnEmptyDiary(run: (store: AppStore) => Promise<unknown>): SampleFactory {
  return async () => {
    const { store } = await openFixture();
    collectGarbage();
    return () => run(store);
  };
}

const prepareRestore: Preparation = async (source) => {
  await source.store.dispatch(createBackup());
  const bytes = source.readSharedFile();
  const file = {
    name: 'backup.json',
    byteCount: bytes.length,
    readBytes: () => Promise.resolve(bytes),
  };
  return sampleOnEmptyDiary(async (store) => store.dispatch(restoreBackup(await readBackup(file))));
};

/** Reads, previews and saves the export of every reading. */
const prepareImport: Preparation = async (source) => {
  const { diary } = source.store.getState();
  const readings = METRICS.flatMap((metric) => getReadingsInRange(diary, metric, ALL_DATES));
  await source.store.dispatch(shareReadingsCsv(readings, ignoreProgress));
  const bytes = source.readSharedFile();
  return sampleOnEmptyDiary(async (store) => {
    const tables = await readCsvFile(bytes, null, ignoreProgress);
    const { entries } = await store.dispatch(previewCsvImport(tables, {}, ignoreProgress));
    if (entries.length !== readings.length) {
      throw new Error(`Previewed entryCount=${entries.length}; expected ${readings.length}`);
    }
    const request = { fileName: 'readings.csv', entries, heightCm: null };
    await store.dispatch(importCsvEntries(request, ignoreProgress));
  });
};

export const OPERATIONS: Operation[] = [
  {
    name: 'loadDiary',
    sampleCount: SAMPLE_COUNTS.slow,
    prepare: (_, { rows }) => sampleAfterCollection(() => openFixture(rows)),
    prepareBaseline: (_, { baselineRows }) =>
      sampleAfterCollection(() => openBaselineStore(new Map(baselineRows))),
  },
  {
    name: 'saveReading',
    sampleCount: SAMPLE_COUNTS.moderate,
    prepare: prepareSave,
    prepareBaseline: prepareBaselineSave,
  },
  {
    name: 'selectHomeCards',
    sampleCount: SAMPLE_COUNTS.quick,
    prepare: prepareSelector((state) => METRICS.map((metric) => selectHomeCard(state, metric))),
  },
  {
    name: 'selectWeekHistory',
    sampleCount: SAMPLE_COUNTS.quick,
    prepare: prepareSelector((state, week) => selectHistory(state, 'bloodPressure', week)),
  },
  {
    name: 'selectWeekSummary',
    sampleCount: SAMPLE_COUNTS.quick,
    prepare: prepareSelector(selectWeekSummary),
  },
  {
    name: 'synchronizeDoses',
    sampleCount: SAMPLE_COUNTS.moderate,
    prepare: prepareSynchronization,
  },
  {
    name: 'selectAllHistory',
    sampleCount: SAMPLE_COUNTS.moderate,
    prepare: prepareSelector((state) => selectHistory(state, 'bloodPressure', ALL_DATES)),
  },
  { name: 'createReport', sampleCount: SAMPLE_COUNTS.slow, prepare: prepareReport },
  {
    name: 'createBackup',
    sampleCount: SAMPLE_COUNTS.moderate,
    prepare: ({ store }) => sampleAfterCollection(() => store.dispatch(createBackup())),
  },
  { name: 'restoreBackup', sampleCount: SAMPLE_COUNTS.slow, prepare: prepareRestore },
  { name: 'importCsv', sampleCount: SAMPLE_COUNTS.slow, prepare: prepareImport },
];
