import { type Account, managesAccount } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { Register } from '@/entities/register';
import { useSignedIn } from '@/entities/session';
import { formatTime, joinFacts } from '@/shared/lib/format';
import { NameCell, Row, StatusBadge } from '@/shared/ui';
import { useAccounts } from '../api/admin-calls';
import { AccountForm, NewAccountForm, PasswordForm, PinForm } from './AccountForms';

function PinBadge({ account: { role, hasPin, pinLockedUntil } }: { account: Account }): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'pin' });
  const timeZone = useDeskSites().zoneOf();
  if (pinLockedUntil) {
    const label = t('locked', { time: formatTime(pinLockedUntil, timeZone) });
    return <StatusBadge tone="fault" icon="lock-closed" label={label} />;
  }
  if (hasPin) return <StatusBadge tone="neutral" icon="keypad" label={t('held')} />;
  return role === 'supervisor' && <StatusBadge tone="warning" label={t('lacking')} />;
}

function Standing({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('admin');
  if (account.disabled) return <StatusBadge tone="fault" icon="ban" label={t('users.disabled')} />;
  return (
    <Row wrap gap={4}>
      <StatusBadge tone="done" label={t('active')} />
      <PinBadge account={account} />
    </Row>
  );
}

export function Users(): ReactNode {
  const { t } = useTranslation(['admin', 'settings']);
  const { user } = useSignedIn();
  const { nameOf } = useDeskSites();
  const [search, setSearch] = useState('');
  return (
    <Register
      title={t('users.title')}
      note={user.isAdmin ? undefined : t('users.notAdmin')}
      list={useAccounts(search)}
      search={{ label: t('users.search'), value: search, onChange: setSearch }}
      offers={[user.isAdmin && { label: t('users.add'), icon: 'add', dialog: <NewAccountForm /> }]}
      columns={[
        {
          title: t('users.name'),
          width: 170,
          cell: ({ id, displayName, username }) => (
            <NameCell name={displayName} facts={joinFacts(username, id === user.id && t('users.you'))} />
          ),
        },
        {
          title: t('users.role'),
          width: 110,
          cell: ({ role, isAdmin }) => (isAdmin ? t('users.admin') : t(`settings:role.${role}`)),
        },
        { title: t('sites'), width: 110, cell: ({ siteIds }) => siteIds.map(nameOf).join(', ') },
        { title: t('status'), width: 170, cell: (account) => <Standing account={account} /> },
      ]}
      offersWidth={user.isAdmin ? 250 : 140}
      rowOffers={(account) =>
        managesAccount(user, account)
          ? [
              account.role !== 'operator' && {
                label: t('pin.action'),
                dialog: <PinForm account={account} />,
              },
              user.isAdmin && { label: t('users.password'), dialog: <PasswordForm account={account} /> },
              { label: t('edit'), dialog: <AccountForm account={account} /> },
            ]
          : []
      }
    />
  );
}
