import type { Page } from '@port-tally/domain';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, type ButtonProps, EmptyNotice, Row, type TableColumn } from '@/shared/ui';
import { type ServerList, ServerTable } from '../server-data';
import { useDialogSlot } from './dialog-slot';
import { SearchField } from './SearchField';

/** A button that opens a dialog, or does something else. False leaves it out. */
type Offer = (Omit<ButtonProps, 'onPress'> & ({ dialog: ReactNode } | Pick<ButtonProps, 'onPress'>)) | false;

interface RegisterProps<Item> {
  title: string;
  list: ServerList<Page<Item>>;
  columns: TableColumn<Item>[];
  /** What to do first. A list that is never empty needs none. */
  empty?: ComponentProps<typeof EmptyNotice>;
  above?: ReactNode;
  /** What can and cannot be done here. */
  note?: string | undefined;
  search?: ComponentProps<typeof SearchField>;
  /** Stands opposite the title: adding, above all. */
  offers?: Offer[];
  rowOffers: (item: Item) => Offer[];
  /** The room that a row's buttons need side by side. */
  offersWidth: number;
}

/** A list that is added to and edited in dialogs. */
export function Register<Item extends { id: string }>(props: RegisterProps<Item>): ReactNode {
  const { title, list, columns, empty, above, note, search, offers = [], rowOffers, offersWidth } = props;
  const { t } = useTranslation('admin');
  const { show, dialog } = useDialogSlot();

  function buttons(all: Offer[], kind: ButtonProps['kind']): ReactNode {
    const made = all.filter((offer) => offer !== false);
    if (made.length === 0) return null;
    return (
      <Row wrap gap={8} style={{ flexShrink: 1 }}>
        {made.map((offer) => (
          <Button
            key={offer.label}
            kind={kind}
            {...offer}
            onPress={'dialog' in offer ? () => show(offer.dialog) : offer.onPress}
          />
        ))}
      </Row>
    );
  }

  const actions: TableColumn<Item> = {
    title: t('actions'),
    kind: 'actions',
    width: offersWidth,
    cell: (item) => buttons(rowOffers(item), 'outlined'),
  };
  const searching = Boolean(search?.value);
  // The search field waits for a first row, and then stays.
  const [hadRows, setHadRows] = useState(false);
  if (!hadRows && list.data?.pages[0]?.items.length) setHadRows(true);
  const noMatch = { icon: 'search', title: t('noMatch'), hint: t('noMatchHint') } as const;
  return (
    <>
      <ServerTable
        title={title}
        list={list}
        above={
          <>
            {above}
            {note !== undefined && <Banner tone="waiting" icon="information-circle" text={note} />}
            {search && hadRows && <SearchField {...search} />}
          </>
        }
        right={buttons(offers, 'main')}
        columns={[...columns, actions]}
        empty={<EmptyNotice {...(searching || !empty ? noMatch : empty)} />}
      />
      {dialog}
    </>
  );
}
