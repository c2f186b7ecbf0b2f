import type { RootState } from './store';

/** Holds what thunks share but state cannot, such as promises. A store is known by its `getState`. */
export function perStore<Value>(create: () => Value): (getState: () => RootState) => Value {
  const values = new WeakMap<() => RootState, Value>();
  return (getState) => {
    if (!values.has(getState)) values.set(getState, create());
    return values.get(getState)!;
  };
}
