export function GoalPill(): null {
  return null;
}
