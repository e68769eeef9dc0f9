import { getToday } from '../domain/dates/timestamp';
import type { DoseLog } from '../domain/doses/types';
import { formatEarlierAnswer, formatNewAnswer } from '../i18n/doseText';
import { undoAnswers } from '../store/thunks/doses';
import type { ResponseResult } from '../store/thunks/notificationResponses';

import { showFlashMessage } from './flashMessage';
import { useFormatter } from './useFormatter';
import { useSave } from './useSave';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Returns a function that tells the user what an action on a dose did, and offers Undo. */
export function useDoseFeedback(): (result: ResponseResult) => void {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { clock, system } = useServices();
  const { t, formatTime } = formatter;
  const { save: undo } = useSave((doses: DoseLog[]) => dispatch(undoAnswers(doses)));

  return (result) => {
    const today = getToday(clock.getNow());
    switch (result.type) {
      case 'answered':
        system.playHaptic('success');
        return showFlashMessage({
          text: formatNewAnswer(formatter, result, today),
          action: { label: t('common.undo'), onPress: () => undo(result.doses) },
        });
      case 'alreadyAnswered':
        system.playHaptic('warning');
        return showFlashMessage({ text: formatEarlierAnswer(formatter, result, today) });
      case 'notScheduled':
        return showFlashMessage({ text: t('medications.dose.notScheduled'), isError: true });
      case 'snoozed':
        return showFlashMessage({
          text: t('medications.dose.snoozed', { time: formatTime(result.time) }),
        });
      case 'snoozeFailed':
        return showFlashMessage({ text: t('medications.dose.snoozeFailed'), isError: true });
      case 'opened':
        return;
    }
  };
}
