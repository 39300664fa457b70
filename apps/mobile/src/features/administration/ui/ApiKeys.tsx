import { type IssuedApiKey, newApiKeySchema } from '@port-tally/domain';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useDeskSites } from '@/entities/desk-site';
import { ActionDialog, choicesOf, FormDialog, Register, useOwnDialog } from '@/entities/register';
import { useSignedIn } from '@/entities/session';
import { handheld, toastFailure, useLive } from '@/shared/api';
import { formatDate } from '@/shared/lib/format';
import { Dialog, NameCell, SummaryCard, Text } from '@/shared/ui';
import { issueApiKey, revokeApiKey, useApiKeys } from '../api/admin-calls';
import { loneSite, siteChoices } from '../model/site-choices';
import { RevokedBadge } from './RevokedBadge';

function IssuedKeyDialog({ issued: { name, secret } }: { issued: IssuedApiKey }): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'keys.issued' });
  const { close } = useOwnDialog();
  const [copied, setCopied] = useState(false);
  return (
    <Dialog
      title={t('title', { name })}
      message={t('message')}
      onDismiss={close}
      secondAction={{ label: t('close'), onPress: close }}
      action={{
        label: t(copied ? 'copied' : 'copy'),
        icon: copied ? 'checkmark' : 'copy-outline',
        onPress: () => setStringAsync(secret).then(setCopied, toastFailure),
      }}
    >
      <SummaryCard label={t('label')}>
        <Text selectable step="strong">
          {secret}
        </Text>
      </SummaryCard>
    </Dialog>
  );
}

function ApiKeyForm(): ReactNode {
  const { t } = useTranslation('admin');
  const { show } = useOwnDialog();
  const { sites, mayChange } = useDeskSites();
  // A key holds no more than its maker, who reads every site and writes only their own.
  const ownSites = useSignedIn().sites;
  return (
    <FormDialog
      title={t('keys.add')}
      schema={newApiKeySchema}
      initial={{ name: '', access: 'read', siteIds: loneSite(sites) }}
      fields={({ access }) => [
        { name: 'name', label: t('keys.name'), hint: t('keys.nameHint') },
        {
          name: 'access',
          label: t('keys.access'),
          hint: t(access === 'write' ? 'keys.writeHint' : 'keys.readHint'),
          kind: 'choice',
          options: choicesOf(newApiKeySchema.shape.access.options, (each) => t(`keys.${each}`)),
        },
        {
          name: 'siteIds',
          label: t('sites'),
          kind: 'choices',
          options: siteChoices(access === 'write' ? ownSites : sites),
        },
      ]}
      implied={({ access, siteIds }) =>
        access === 'write' && Array.isArray(siteIds) ? { siteIds: siteIds.filter(mayChange) } : {}
      }
      saveLabel={t('keys.create')}
      save={issueApiKey}
      done={t('keys.created')}
      onSaved={(issued) => show(<IssuedKeyDialog issued={issued} />)}
    />
  );
}

export function ApiKeys(): ReactNode {
  const { t } = useTranslation('admin');
  const { nameOf, zoneOf } = useDeskSites();
  const { serverAddress } = useLive(handheld.session.settings);
  return (
    <Register
      title={t('keys.title')}
      list={useApiKeys()}
      empty={{ icon: 'key-outline', title: t('keys.none'), hint: t('keys.noneHint') }}
      offers={[
        {
          label: t('keys.reference'),
          kind: 'outlined',
          onPress: () => Linking.openURL(`${serverAddress}/api-docs`).catch(toastFailure),
        },
        { label: t('keys.add'), icon: 'add', dialog: <ApiKeyForm /> },
      ]}
      columns={[
        {
          title: t('keys.name'),
          width: 200,
          cell: ({ name, createdAt }) => (
            <NameCell name={name} facts={t('keys.createdOn', { date: formatDate(createdAt, zoneOf()) })} />
          ),
        },
        { title: t('keys.access'), cell: ({ access }) => t(`keys.${access}`) },
        { title: t('sites'), cell: ({ siteIds }) => siteIds.map(nameOf).join(', ') },
        { title: t('status'), cell: ({ revokedAt }) => <RevokedBadge revoked={revokedAt !== null} /> },
      ]}
      offersWidth={96}
      rowOffers={({ id, name, revokedAt }) => [
        revokedAt === null && {
          label: t('revoke'),
          dialog: (
            <ActionDialog
              danger
              words={t('keys.revoke', { name, returnObjects: true })}
              act={() => revokeApiKey(id)}
            />
          ),
        },
      ]}
    />
  );
}
