import type { DoseAnswer } from '../domain/doses/status';
import type { DoseLog } from '../domain/doses/types';
import { answerListedDose } from '../store/thunks/doses';

import { useDoseFeedback } from './useDoseFeedback';
import { useSave } from './useSave';
import { useAppDispatch } from './useStore';

export function useDoseAnswer(): (dose: DoseLog, answer: DoseAnswer) => void {
  const dispatch = useAppDispatch();
  const showFeedback = useDoseFeedback();
  return useSave(async (dose: DoseLog, answer: DoseAnswer) =>
    showFeedback(await dispatch(answerListedDose(dose, answer))),
  ).save;
}
