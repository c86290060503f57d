export function OriginalScreen(): null {
  return null;
}
