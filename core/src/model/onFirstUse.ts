/** Builds a value when it is first asked for, so that launch does not wait for it. */
export function onFirstUse<Value extends object>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}
