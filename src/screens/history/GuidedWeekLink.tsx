export function GuidedWeekLink(): null {
  return null;
}
