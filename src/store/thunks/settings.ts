import { toInstant } from '../../domain/dates/timestamp';
import type { Settings } from '../../domain/settings';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../types';

import { commitChange } from './commitChange';

export function updateSettings(change: Partial<Omit<Settings, 'updatedAt'>>): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const updatedAt = toInstant(clock.getNow().epochMs);
    return dispatch(commitChange(settingsChanged({ ...change, updatedAt })));
  };
}
