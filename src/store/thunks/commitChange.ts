import type { Action } from '@reduxjs/toolkit';

import type { Diary } from '../../domain/diary';
import { diaryReducer, diaryReplaced } from '../diaryReducer';
import type { AppThunk } from '../types';

type Actions = Action | readonly Action[];

/**
 * The only way to change the diary: reduces, writes, and only then dispatches, so a rejected write
 * changes nothing. Several actions are written together or not at all. Pass a function when the
 * actions depend on the diary; it runs after every earlier commit has finished.
 */
export function commitChange(change: Actions | ((diary: Diary) => Actions)): AppThunk {
  return (dispatch, getState, { persistence }) =>
    persistence.runWithWriter(async (writer) => {
      const { diary } = getState();
      const actions = [typeof change === 'function' ? change(diary) : change].flat();
      const nextDiary = actions.reduce((state, action) => diaryReducer(state, action), diary);
      if (nextDiary === diary) return;
      await writer.write(nextDiary);
      // Dispatching the written object keeps its references, so nothing is left to write.
      dispatch(diaryReplaced(nextDiary));
    });
}
