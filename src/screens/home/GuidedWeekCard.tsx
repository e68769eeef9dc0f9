export function GuidedWeekCard(): null {
  return null;
}
