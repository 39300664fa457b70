import type { KnownDevice } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { ActionDialog, Register } from '@/entities/register';
import { formatCount, formatWhen, joinFacts } from '@/shared/lib/format';
import { Banner, NameCell } from '@/shared/ui';
import { setDeviceRevoked, useDevices } from '../api/admin-calls';
import { RevokedBadge } from './RevokedBadge';

function RevocationDialog({ device }: { device: KnownDevice }): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'devices' });
  const { id, ticketPrefix: name, revoked, queueLength } = device;
  return (
    <ActionDialog
      danger={!revoked}
      words={t(revoked ? 'restore' : 'revoke', { name, returnObjects: true })}
      act={() => setDeviceRevoked(id, !revoked)}
    >
      {!revoked && queueLength > 0 && <Banner tone="warning" text={t('unsent', { count: queueLength })} />}
    </ActionDialog>
  );
}

export function Devices(): ReactNode {
  const { t } = useTranslation('admin');
  const timeZone = useDeskSites().zoneOf();
  const [search, setSearch] = useState('');
  return (
    <Register
      title={t('devices.title')}
      list={useDevices(search)}
      search={{ label: t('devices.search'), value: search, onChange: setSearch }}
      columns={[
        {
          title: t('devices.device'),
          width: 200,
          cell: ({ ticketPrefix, model, scannerType }) => (
            <NameCell name={ticketPrefix} facts={joinFacts(model, t(`devices.scanner.${scannerType}`))} />
          ),
        },
        { title: t('devices.lastUser'), cell: ({ lastUserName }) => lastUserName },
        { title: t('devices.lastSeen'), width: 100, cell: ({ lastSeen }) => formatWhen(lastSeen, timeZone) },
        {
          title: t('devices.queued'),
          width: 100,
          cell: ({ queueLength, refusedCount: count }) =>
            joinFacts(formatCount(queueLength), count > 0 && t('devices.refused', { count })),
        },
        { title: t('status'), width: 100, cell: ({ revoked }) => <RevokedBadge revoked={revoked} /> },
      ]}
      offersWidth={96}
      rowOffers={(device) => [
        { label: t(device.revoked ? 'restore' : 'revoke'), dialog: <RevocationDialog device={device} /> },
      ]}
    />
  );
}
