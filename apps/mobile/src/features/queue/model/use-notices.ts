import type { Notice } from '@port-tally/sync';
import { useEffect } from 'react';
import { handheld } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { notifier } from '@/shared/notifier';

function announce(notice: Notice): void {
  const text =
    'label' in notice
      ? i18n.t(`queue:notice.${notice.kind}`, { label: notice.label })
      : i18n.t(`queue:notice.${notice.kind}`, { count: notice.count });
  notifier.notify(notice.userId, { text, tone: notice.kind === 'hold-released' ? 'done' : 'fault' });
}

/** Passes on what syncing brings to light: holds, releases, and work that did not go through. */
export function useNotices(): void {
  useEffect(() => handheld.onNotice(announce), []);
}
