import { createAction } from '@reduxjs/toolkit';
import type { Reducer } from '@reduxjs/toolkit';

import type { DoseDiary } from '../../domain/doses/synchronization';

/** src/domain/doses/ computes the four collections together, so one action replaces them. */
export const doseDiaryChanged = createAction<DoseDiary>('doses/doseDiaryChanged');

export function createDoseDiaryReducer<TKey extends keyof DoseDiary>(
  key: TKey,
  initialState: DoseDiary[TKey],
): Reducer<DoseDiary[TKey]> {
  return (state = initialState, action) =>
    doseDiaryChanged.match(action) ? action.payload[key] : state;
}
