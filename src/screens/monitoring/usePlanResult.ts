import { calculatePlanResult } from '../../domain/monitoring/result';
import type { PlanResult } from '../../domain/monitoring/result';
import type { MonitoringPlan } from '../../domain/monitoring/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlanGrid } from '../../store/selectors/monitoring';
import { selectSettings } from '../../store/selectors/settings';

export function usePlanResult(plan: MonitoringPlan): PlanResult {
  const grid = useAppSelector((state) => selectPlanGrid(state, plan));
  return calculatePlanResult(grid, useAppSelector(selectSettings).homeGuideline);
}
