/** So many days, in the largest unit that says it well. */
export function roughAge(days: number): { count: number; unit: 'day' | 'month' | 'year' } {
  if (days >= 365) return { count: Math.floor(days / 365), unit: 'year' };
  return days >= 61
    ? { count: Math.floor(days / 30.5), unit: 'month' }
    : { count: days, unit: 'day' };
}
