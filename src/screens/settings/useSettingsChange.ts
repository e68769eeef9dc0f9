import type { Settings } from '../../domain/settings';
import { useSave } from '../../hooks/useSave';
import { useAppDispatch } from '../../hooks/useStore';
import { updateSettings } from '../../store/thunks/settings';

/** Returns a function that saves one setting at once, with the usual failure message. */
export function useSettingsChange(): <TName extends keyof Settings>(
  name: TName,
  value: Settings[TName],
) => void {
  const dispatch = useAppDispatch();
  return useSave((name: keyof Settings, value: Settings[keyof Settings]) =>
    dispatch(updateSettings({ [name]: value })),
  ).save;
}
