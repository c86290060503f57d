export function DayCard(): null {
  return null;
}
