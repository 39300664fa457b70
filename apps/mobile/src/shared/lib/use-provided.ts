import { type Context, use } from 'react';

/** Reads a context that has no default. `provider` names the component that must stand above the caller. */
export function useProvided<Value>(context: Context<Value | null>, provider: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`This component must be shown under ${provider}.`);
  return value;
}
