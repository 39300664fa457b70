import { focusManager, notifyManager, type QueryFilters, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useCallback, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText, handheld, useLive } from '@/shared/api';
import { formatWhen } from '@/shared/lib/format';
import { Banner } from '@/shared/ui';
import { ROOT_KEY } from './queries';

const SHOWN_BUT_FAILING: QueryFilters = {
  queryKey: [ROOT_KEY],
  type: 'active',
  predicate: ({ state }) => state.error !== null && state.data !== undefined,
};

/** Warns whenever anything on screen is older than it looks, because its last refresh failed. */
export function StaleBanner({ timeZone }: { timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const queries = useQueryClient();
  const cache = queries.getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  const stale = useSyncExternalStore(subscribe, () => cache.findAll(SHOWN_BUT_FAILING)[0]?.state);

  // Polling also stops when the network goes. One last try, which fails at once, gives the reason to show.
  const paused = useLive(handheld.power).policy.deskPollMs === null;
  useEffect(() => {
    if (paused && focusManager.isFocused()) void queries.invalidateQueries({ queryKey: [ROOT_KEY] });
  }, [paused, queries]);

  if (!stale?.error) return null;
  return (
    <Banner
      flush
      tone="warning"
      text={t('server.staleSince', { time: formatWhen(stale.dataUpdatedAt, timeZone) })}
      detail={failureText(stale.error)}
      action={{ label: t('retry'), onPress: () => queries.refetchQueries(SHOWN_BUT_FAILING) }}
    />
  );
}
