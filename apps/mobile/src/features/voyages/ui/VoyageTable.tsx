import type { Page, StoredVoyage, Voyage } from '@port-tally/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { type ServerList, ServerTable } from '@/entities/server-data';
import { showVoyage, VoyageBars, voyageCaption, VoyageStatus } from '@/entities/voyage';
import { Button, EmptyNotice, NameCell, type TableColumn } from '@/shared/ui';

interface VoyageTableProps {
  list: ServerList<Page<StoredVoyage>>;
  status: Voyage['status'];
  emptyHint: string;
  above: ReactNode;
}

export function VoyageTable({ list, status, emptyHint, above }: VoyageTableProps): ReactNode {
  const { t } = useTranslation('voyage');
  const { nameOf } = useDeskSites();
  const columns: TableColumn<StoredVoyage>[] = [
    {
      title: t('list.vessel'),
      width: 200,
      cell: (voyage) => (
        <NameCell name={voyage.vesselName} facts={voyageCaption(voyage, nameOf(voyage.siteId))} />
      ),
    },
    { title: t('list.status'), width: 150, cell: (voyage) => <VoyageStatus voyage={voyage} /> },
    { title: t('list.progress'), width: 240, cell: (voyage) => <VoyageBars compact voyage={voyage} /> },
    {
      title: t('list.view'),
      width: 80,
      kind: 'actions',
      cell: ({ id }) => <Button kind="outlined" label={t('list.view')} onPress={() => showVoyage(id)} />,
    },
  ];
  return (
    <ServerTable
      title={t(`list.heading.${status}`)}
      list={list}
      columns={columns}
      above={above}
      empty={
        <EmptyNotice
          icon="boat-outline"
          title={t(`list.none.${status}`)}
          hint={emptyHint}
          action={
            status === 'closed'
              ? undefined
              : { label: t('list.add'), onPress: () => router.navigate('/desk/admin') }
          }
        />
      }
    />
  );
}
