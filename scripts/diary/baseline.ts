import { configureStore, Tuple } from '@reduxjs/toolkit';
import type { Action } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import type { Diary } from '../../src/domain/diary';
import { diaryReducer } from '../../src/store/diaryReducer';

export interface BaselineStore {
  /** Resolves when the change is in storage. */
  save: (action: Action) => Promise<void>;
}

/** The app's reducers under redux-persist's defaults, which keep everything in one row. */
export async function openBaselineStore(rows: Map<string, string>): Promise<BaselineStore> {
  const storage = {
    getItem: (key: string) => Promise.resolve(rows.get(key) ?? null),
    setItem: (key: string, value: string) => Promise.resolve(rows.set(key, value)),
    removeItem: (key: string) => Promise.resolve(rows.delete(key)),
  };
  const store = configureStore({
    reducer: persistReducer<Diary>({ key: 'root', storage }, (diary, action) =>
      diaryReducer(diary, action),
    ),
    middleware: () => new Tuple(),
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>((resolve) => {
    const newPersistor = persistStore(store, null, () => resolve(newPersistor));
  });
  await persistor.flush();
  return {
    async save(action) {
      store.dispatch(action);
      await persistor.flush();
    },
  };
}
