import { combineReducers, configureStore } from '@reduxjs/toolkit';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { PersistConfig } from 'redux-persist';

import { createInitialDiary } from './createInitialDiary';
import { diaryReducer } from './diaryReducer';
import { createDiaryPersistence } from './persistence/diaryPersistence';
import { createSerialQueue } from './serialQueue';
import { reminderStatusReducer } from './slices/reminderStatusSlice';
import type { AppStore, RootState, StoreServices, ThunkContext } from './types';

const rootReducer = combineReducers({ diary: diaryReducer, reminderStatus: reminderStatusReducer });

/** Resolves once the diary is loaded. Rejects, with storage untouched, when it cannot be read. */
export async function openStore(services: StoreServices): Promise<AppStore> {
  const initialDiary = createInitialDiary(services);
  const persistence = createDiaryPersistence(
    services.storage,
    initialDiary,
    () => store.getState().diary,
  );
  // redux-persist 6 reads deserialize, but its type declarations omit it.
  const persistConfig: PersistConfig<RootState> & { deserialize: false } = {
    key: 'root',
    whitelist: ['diary'],
    storage: persistence.engine,
    serialize: false,
    deserialize: false,
    // After its default 5 s, redux-persist would continue with an empty diary.
    timeout: 0,
  };
  const extraArgument: ThunkContext = {
    ...services,
    persistence,
    enqueueReminderTask: createSerialQueue(),
  };
  const store: AppStore = configureStore({
    reducer: persistReducer(persistConfig, rootReducer) as unknown as Reducer<
      RootState,
      never,
      Partial<RootState>
    >,
    preloadedState: { diary: initialDiary },
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      // Both development checks visit every record on every action.
      getDefaultMiddleware({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }),
  });

  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  persistence.assertLoaded();
  return store;
}
