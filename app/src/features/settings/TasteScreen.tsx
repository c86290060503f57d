export function TasteScreen(): null {
  return null;
}
