import { useTranslation } from 'react-i18next';

import type { Metric, Reading } from '../domain/readings/types';
import { deleteReading, restoreReading } from '../store/thunks/readings';

import { showFlashMessage } from './flashMessage';
import { useSave } from './useSave';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Returns a function that deletes a reading and offers Undo. */
export function useReadingDeletion(
  metric: Metric,
  onDeleted?: () => void,
): (reading: Reading) => void {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();

  const restoration = useSave((reading: Reading) => dispatch(restoreReading(metric, reading)));
  const deletion = useSave(async (reading: Reading) => {
    await dispatch(deleteReading(metric, reading));
    system.playHaptic('warning');
    showFlashMessage({
      text: t('readings.deleted'),
      action: { label: t('common.undo'), onPress: () => restoration.save(reading) },
    });
    onDeleted?.();
  });
  return deletion.save;
}
