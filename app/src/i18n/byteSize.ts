const UNITS = ['KB', 'MB', 'GB'];

/** In thousands, as both phones' own settings count. */
export function byteSize(bytes: number, locale: string): string {
  let size = Math.ceil(bytes / 1000);
  let unit = 0;

  for (; size >= 1000 && unit < UNITS.length - 1; unit++) size /= 1000;
  const rounded = size < 10 ? Math.round(size * 10) / 10 : Math.round(size);
  return `${rounded.toLocaleString(locale)} ${UNITS[unit]}`;
}
