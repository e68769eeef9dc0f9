import type { ActivePlan } from '../../domain/monitoring/queries';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectActivePlan } from '../../store/selectors/monitoring';

export function useActivePlan(): ActivePlan | null {
  const now = useNow();
  return useAppSelector((state) => selectActivePlan(state, now));
}
