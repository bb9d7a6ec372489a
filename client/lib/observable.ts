/** A value with change listeners, in the shape that React's `useSyncExternalStore` takes. */
export interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  /** Returns the function that removes `listener`. */
  subscribe(listener: () => void): () => void;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
