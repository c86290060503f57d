export function RememberedPanel(): null {
  return null;
}
