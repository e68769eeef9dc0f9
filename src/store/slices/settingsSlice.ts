import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { toInstant } from '../../domain/dates/timestamp';
import { createDefaultSettings } from '../../domain/settings';
import type { Settings } from '../../domain/settings';

const settingsSlice = createSlice({
  name: 'settings',
  // openStore preloads the defaults for the phone's own locale over these.
  initialState: createDefaultSettings({ languageCodes: [], regionCode: null }, '', toInstant(0)),
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
