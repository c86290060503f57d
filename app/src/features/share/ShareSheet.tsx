export function ShareSheet(): null {
  return null;
}
