import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { type Pairing, recallPairing } from './pairing';

/** Read afresh whenever the screen comes to the front. Undefined until then; null when there is none. */
export function usePairing(): [Pairing | null | undefined, (pairing: Pairing | null) => void] {
  const [pairing, setPairing] = useState<Pairing | null>();
  useFocusEffect(
    useCallback(() => {
      const focus = new AbortController();
      void recallPairing(focus.signal)
        // One that cannot be read is as good as none: pairing again replaces it.
        .catch(() => null)
        .then((recalled) => focus.signal.aborted || setPairing(recalled));
      return () => {
        focus.abort();
        setPairing(undefined);
      };
    }, []),
  );
  return [pairing, setPairing];
}
