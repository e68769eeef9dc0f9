import { useNavigation } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface ExitGuard {
  /** Leaves without the question, once. Defaults to going back. */
  exit: (navigate?: () => void) => void;
  isAsking: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

/** Intercepts the close button, the back gesture and Android's back button. See DiscardDialog. */
export function useExitGuard(hasUnsavedChanges: boolean): ExitGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isExiting = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!hasUnsavedChanges || isExiting.current) return;
        event.preventDefault();
        Keyboard.dismiss();
        setBlockedAction(event.data.action);
      }),
    [navigation, hasUnsavedChanges],
  );

  function exit(navigate = () => navigation.goBack()): void {
    if (isExiting.current) return;
    isExiting.current = true;
    navigate();
  }

  function confirmDiscard(): void {
    setBlockedAction(null);
    if (blockedAction) exit(() => navigation.dispatch(blockedAction));
  }

  return {
    exit,
    isAsking: blockedAction !== null,
    confirmDiscard,
    cancelDiscard: () => setBlockedAction(null),
  };
}
