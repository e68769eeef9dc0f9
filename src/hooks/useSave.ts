import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { RowSizeError } from '../store/persistence/errors';

import { hideFlashMessage, showFlashMessage } from './flashMessage';
import type { FlashMessage } from './flashMessage';

export interface SaveControls<TArguments extends unknown[]> {
  save: (...saveArguments: TArguments) => void;
  isSaving: boolean;
}

/**
 * Runs a task that changes the diary. A repeated call with the same arguments is ignored while the
 * first is running, and a rejection shows a message whose retry runs the task of the latest render.
 * The message is withdrawn on unmount, so a discarded form cannot be saved by it.
 */
export function useSave<TArguments extends unknown[]>(
  task: (...saveArguments: TArguments) => Promise<unknown>,
): SaveControls<TArguments> {
  const { t } = useTranslation();
  const [isSaving, setIsSaving] = useState(false);
  const latestTask = useRef(task);
  const runningCalls = useRef(new Set<TArguments>());
  const failureMessage = useRef<FlashMessage | null>(null);

  useLayoutEffect(() => {
    latestTask.current = task;
  });
  useEffect(() => () => hideFlashMessage(failureMessage.current), []);

  function showFailure(error: unknown, retry: () => void): void {
    failureMessage.current =
      error instanceof RowSizeError
        ? { text: t('common.saveTooLarge'), isError: true }
        : {
            text: t('common.saveFailed'),
            isError: true,
            action: { label: t('common.tryAgain'), onPress: retry },
          };
    Keyboard.dismiss();
    showFlashMessage(failureMessage.current);
  }

  function save(...saveArguments: TArguments): void {
    const isRepeated = [...runningCalls.current].some((runningArguments) =>
      runningArguments.every((value, index) => value === saveArguments[index]),
    );
    if (isRepeated) return;

    runningCalls.current.add(saveArguments);
    setIsSaving(true);
    hideFlashMessage(failureMessage.current);
    latestTask
      .current(...saveArguments)
      .catch((error: unknown) => showFailure(error, () => save(...saveArguments)))
      .finally(() => {
        runningCalls.current.delete(saveArguments);
        setIsSaving(runningCalls.current.size > 0);
      });
  }

  return { save, isSaving };
}
