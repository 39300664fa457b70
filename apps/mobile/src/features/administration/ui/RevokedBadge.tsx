import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/shared/ui';

export function RevokedBadge({ revoked }: { revoked: boolean }): ReactNode {
  const { t } = useTranslation('admin');
  return revoked ? (
    <StatusBadge tone="fault" icon="ban" label={t('revoked')} />
  ) : (
    <StatusBadge tone="done" label={t('active')} />
  );
}
