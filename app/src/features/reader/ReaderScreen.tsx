export function ReaderScreen(): null {
  return null;
}
