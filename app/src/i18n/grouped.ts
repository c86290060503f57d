/** A count, in threes. `Intl` would load its locale data during a launch, since some messages name a limit. */
export function grouped(count: number, separator: string): string {
  return String(count).replace(/\B(?=(?:\d{3})+$)/g, separator);
}
