import { useEffect, useState } from 'react';
import { LinkFault } from '@/shared/device/indicator/link';
import { handheld, useLive } from '@/shared/api';
import { type Adapter, LINKS } from './pairing';

/** A Bluetooth scan draws far more than a connection does, so it ends by itself. */
const SEARCH_MS = 15_000;

interface AdapterSearch {
  adapters: Adapter[];
  searching: boolean;
  fault: LinkFault['reason'] | null;
  searchAgain: () => void;
}

export function useAdapterSearch(): AdapterSearch {
  const { bluetoothAllowed } = useLive(handheld.power).policy;
  const [adapters, setAdapters] = useState<Adapter[]>([]);
  const [searching, setSearching] = useState(true);
  const [fault, setFault] = useState<AdapterSearch['fault']>(null);

  useEffect(() => {
    if (!searching || !bluetoothAllowed) return;
    // Android's permission prompt pauses the app. The search that it cuts short must not end the next one.
    let interrupted = false;
    const search = new AbortController();
    const timer = setTimeout(() => search.abort(), SEARCH_MS);
    const searchOn = (link: Adapter['link']): Promise<void> =>
      LINKS[link]
        .discover((found) => {
          setAdapters((known) =>
            known.some(({ id }) => id === found.id) ? known : [...known, { ...found, link }],
          );
        }, search.signal)
        .catch((error: unknown) => setFault(error instanceof LinkFault ? error.reason : 'unavailable'));
    void Promise.all([searchOn('bluetooth'), searchOn('stand-in')]).then(
      () => interrupted || setSearching(false),
    );
    return () => {
      interrupted = true;
      clearTimeout(timer);
      search.abort();
    };
  }, [searching, bluetoothAllowed]);

  function searchAgain(): void {
    setFault(null);
    setSearching(true);
  }

  return { adapters, searching, fault, searchAgain };
}
