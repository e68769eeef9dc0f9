import { usePreventRemove } from '@react-navigation/native';

/** Makes the back button and gesture call onBack instead of leaving the route, unless it is null. */
export function useBackOverride(onBack: (() => void) | null): void {
  usePreventRemove(onBack !== null, () => onBack?.());
}
