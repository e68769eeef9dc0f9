export function TodayDoses(): null {
  return null;
}
