import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { Diary, ImportRecord } from '../../domain/diary';

const initialState: Diary['imports'] = [];

const importsSlice = createSlice({
  name: 'imports',
  initialState,
  reducers: {
    importAdded: (imports, { payload }: PayloadAction<ImportRecord>) => [...imports, payload],
    importRemoved: (imports, { payload: importId }: PayloadAction<string>) =>
      imports.filter(({ id }) => id !== importId),
  },
});

export const { importAdded, importRemoved } = importsSlice.actions;
export const importsReducer = importsSlice.reducer;
