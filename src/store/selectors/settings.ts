import type { Settings } from '../../domain/settings';
import type { RootState } from '../types';

export function selectSettings(state: RootState): Settings {
  return state.diary.settings;
}
