import type { DeletionRequest, Erasure, Person } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { ActionDialog, SearchField, useOwnDialog } from '@/entities/register';
import { LoadingOrFailure } from '@/entities/server-data';
import { useSignedIn } from '@/entities/session';
import { formatDate, joinFacts } from '@/shared/lib/format';
import { useDebounced } from '@/shared/lib/use-debounced';
import { Banner, Card, Dialog, EmptyNotice, NameCell, Text } from '@/shared/ui';
import { erase, usePeople } from '../api/privacy-calls';

export function ErasureDialog({ name, erasure }: { name: string; erasure: Erasure }): ReactNode {
  const { t } = useTranslation('privacy', { keyPrefix: 'erase' });
  return (
    <ActionDialog
      danger
      words={{
        title: t('title', { name }),
        message: t(erasure.kind),
        confirm: t('confirm'),
        done: t('done'),
      }}
      act={() => erase(erasure)}
    >
      <Banner tone="warning" text={t('final')} detail={t('notSearched')} />
    </ActionDialog>
  );
}

/** Finds the driver that a request names, or anyone who asked outside the app. */
export function PersonPicker({ request }: { request?: DeletionRequest }): ReactNode {
  const { t } = useTranslation(['privacy', 'common']);
  const { show, close } = useOwnDialog();
  const { nameOf, zoneOf } = useDeskSites();
  const [search, setSearch] = useState(request?.subjectName ?? '');
  const people = usePeople(useDebounced(search.trim()), request?.kind);
  const { user } = useSignedIn();
  const others = people.data?.items.filter(({ id }) => id !== user.id);

  const factsOf = ({ kind, username, siteIds, addedAt }: Person): string =>
    joinFacts(
      t(`kind.${kind}`),
      username,
      siteIds.map(nameOf).join(', '),
      addedAt && t('find.added', { date: formatDate(addedAt, zoneOf()) }),
    );
  const choose = ({ kind, id, name }: Person): void =>
    show(<ErasureDialog name={name} erasure={{ kind, id, requestId: request?.id }} />);

  return (
    <Dialog
      title={t('find.title')}
      onDismiss={close}
      secondAction={{ label: t('common:cancel'), onPress: close }}
    >
      <SearchField label={t('find.search')} value={search} onChange={setSearch} />
      {!people.data && <LoadingOrFailure read={people} />}
      {others?.length === 0 && <EmptyNotice icon="search" title={t('find.none')} hint={t('find.noneHint')} />}
      {others?.map((person) => (
        <Card key={person.id} onPress={() => choose(person)}>
          <NameCell name={person.name} facts={factsOf(person)} />
        </Card>
      ))}
      {Boolean(people.data?.next) && <Text ink="second">{t('find.more')}</Text>}
    </Dialog>
  );
}
