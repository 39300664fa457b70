import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';

/** State that outlives its screen, so that a look at another screen loses nothing typed. Not on disk. */
export function useKeptState<Value>(
  kept: Map<string, Value>,
  key: string,
  blank: Value,
): [Value, Dispatch<SetStateAction<Value>>] {
  const [value, setValue] = useState(kept.get(key) ?? blank);
  useEffect(() => {
    kept.set(key, value);
  }, [kept, key, value]);
  return [value, setValue];
}
