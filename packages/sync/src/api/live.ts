import type { Unsubscribe } from '../ports';

/** A value that screens watch. `get` returns the same object until something in it has changed. */
export interface Live<Value> {
  get: () => Value;
  subscribe: (onChange: () => void) => Unsubscribe;
}
