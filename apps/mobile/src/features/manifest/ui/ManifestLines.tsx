import { LIMITS, type ManifestLine, type Voyage } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { ActionDialog, Register, useDialogSlot } from '@/entities/register';
import { LineStatus, showVoyage } from '@/entities/voyage';
import { FileTooLarge, pickFile } from '@/shared/device/files';
import { random } from '@/shared/device/random';
import { useDebounced } from '@/shared/lib/use-debounced';
import { toast } from '@/shared/notifier';
import { saveLine, useManifestLines } from '../api/manifest-calls';
import { amountOf } from '../model/line-words';
import { ImportDialog } from './ImportDialog';
import { LineForm } from './LineForm';
import { LineName } from './LineName';

const MEGABYTE = 1024 * 1024;

function WithdrawalDialog({ line }: { line: ManifestLine }): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'manifest' });
  const { id, tallied, withdrawn, ...content } = line;
  return (
    <ActionDialog
      danger={!withdrawn}
      words={t(withdrawn ? 'restore' : 'withdraw', { lineNo: line.lineNo, returnObjects: true })}
      act={() => saveLine(id, { ...content, withdrawn: !withdrawn })}
    >
      <LineName line={line} />
    </ActionDialog>
  );
}

export function ManifestLines({ voyage, above }: { voyage: Voyage; above: ReactNode }): ReactNode {
  const { t } = useTranslation('admin');
  const [search, setSearch] = useState('');
  const asked = useDebounced(search.trim());
  const list = useManifestLines(voyage.id, asked);
  const { show, dialog } = useDialogSlot();
  const standing = useDeskSites().mayChange(voyage.siteId) ? voyage.status : 'otherSite';
  const editable = standing === 'planned' || standing === 'open';
  // A new voyage has one next step, so nothing stands above the import.
  const isNew = standing === 'planned' && asked === '' && list.data?.pages[0]?.items.length === 0;

  // Not awaited by the button, since some browsers never say that the picker was cancelled.
  function pick(): void {
    pickFile({ types: ['*/*'], maxBytes: LIMITS.batchBytes }).then(
      (file) =>
        file &&
        show(
          <ImportDialog key={random.uuid()} file={{ ...file, voyageId: voyage.id }} onPickAnother={pick} />,
        ),
      (fault: unknown) => {
        const problem = fault instanceof FileTooLarge ? 'tooLarge' : 'unreadable';
        toast(t(`import.${problem}`, { megabytes: LIMITS.batchBytes / MEGABYTE }), 'fault');
      },
    );
  }

  return (
    <>
      <Register
        title={t('manifest.title')}
        note={standing === 'open' || isNew ? undefined : t(`manifest.note.${standing}`)}
        list={list}
        above={!isNew && above}
        search={{ label: t('manifest.search'), value: search, onChange: setSearch }}
        empty={{
          icon: 'document-text-outline',
          title: t('manifest.none'),
          hint: editable ? t('manifest.noneHint') : undefined,
          action: isNew ? { label: t('manifest.skip'), onPress: () => showVoyage(voyage.id) } : undefined,
        }}
        offers={[
          editable && {
            label: t('manifest.add'),
            kind: 'outlined',
            dialog: <LineForm voyageId={voyage.id} />,
          },
          editable && { label: t('import.action'), icon: 'document-attach-outline', onPress: pick },
        ]}
        columns={[
          { title: t('import.cargo'), width: 260, cell: (line) => <LineName line={line} /> },
          { title: t('manifest.field.expectedQty'), width: 80, cell: (line) => amountOf(line) },
          { title: t('status'), width: 150, cell: (line) => <LineStatus line={line} /> },
        ]}
        offersWidth={190}
        rowOffers={(line) => [
          editable && {
            label: t(line.withdrawn ? 'restore' : 'withdraw'),
            dialog: <WithdrawalDialog line={line} />,
          },
          editable &&
            !line.withdrawn && { label: t('edit'), dialog: <LineForm voyageId={voyage.id} line={line} /> },
        ]}
      />
      {dialog}
    </>
  );
}
