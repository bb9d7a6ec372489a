/** Returns a getter that calls `createValue` on first use, which keeps indexes out of app launch. */
export function createLazyGetter<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
