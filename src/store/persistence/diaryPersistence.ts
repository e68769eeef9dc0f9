import type { Storage } from 'redux-persist';

import type { Diary } from '../../domain/diary';
import type { KeyValueStorage } from '../../services/storage';
import { createSerialQueue } from '../serialQueue';

import type { DiaryWriter } from './diaryWriter';
import { openDiary } from './openDiary';

export interface DiaryPersistence {
  /** The storage engine for redux-persist. */
  engine: Storage;
  /** Runs the task with sole access to storage. Rejects unless the diary has been read. */
  runWithWriter: <TResult>(task: (writer: DiaryWriter) => Promise<TResult>) => Promise<TResult>;
  /** Throws the error of a failed read, which redux-persist does not report to its caller. */
  assertLoaded: () => DiaryWriter;
}

export function createDiaryPersistence(
  storage: KeyValueStorage,
  initialDiary: Diary,
  getDiary: () => Diary,
): DiaryPersistence {
  const enqueue = createSerialQueue();
  let writer: DiaryWriter | null = null;
  let loadError: unknown = new Error('The diary has not been read yet');

  function assertLoaded(): DiaryWriter {
    if (writer === null) throw loadError;
    return writer;
  }

  const runWithWriter: DiaryPersistence['runWithWriter'] = (task) =>
    enqueue(() => task(assertLoaded()));

  async function readState(): Promise<{ diary: Diary }> {
    try {
      const opened = await openDiary(storage, initialDiary);
      writer = opened.writer;
      return { diary: opened.diary };
    } catch (error) {
      loadError = error;
      throw error;
    }
  }

  /**
   * Stores what loading changed (a migration or quarantine); commitChange has written the rest.
   * redux-persist's staged value can be older than a commit in progress, so the store is read
   * instead. After a failure the next commit writes the same rows.
   */
  function writeState(): Promise<void> {
    return runWithWriter((loadedWriter) => loadedWriter.write(getDiary())).catch(() => undefined);
  }

  return {
    engine: {
      getItem: readState,
      setItem: writeState,
      removeItem: () => Promise.reject(new Error('purge() is unsupported; use deleteAllData')),
    },
    runWithWriter,
    assertLoaded,
  };
}
