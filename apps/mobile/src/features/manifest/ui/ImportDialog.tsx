import type { ManifestRevision } from '@port-tally/domain';
import { RequestFailure } from '@port-tally/sync';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnDialog } from '@/entities/register';
import { ChangeFailure, LoadingOrFailure, useServerChange } from '@/entities/server-data';
import { formatCount } from '@/shared/lib/format';
import { toast } from '@/shared/notifier';
import { Banner, Dialog, Spinner } from '@/shared/ui';
import { importManifest, type ManifestFile, previewManifest } from '../api/manifest-calls';
import { RevisionPreview } from './RevisionPreview';

const wasOvertaken = (failure: Error | null): boolean =>
  failure instanceof RequestFailure && failure.code === 'conflict';

interface ImportDialogProps {
  file: ManifestFile;
  onPickAnother: () => unknown;
}

export function ImportDialog({ file, onPickAnother }: ImportDialogProps): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const { close } = useOwnDialog();
  // It never refreshes by itself: what is imported is what the manager read.
  const preview = useQuery({
    queryKey: ['manifest-preview', useId()],
    queryFn: () => previewManifest(file),
    staleTime: Infinity,
    gcTime: 0,
  });
  const importing = useServerChange(async (seen: ManifestRevision) => {
    await importManifest(file, seen);
    toast(t('import.done'));
    close();
  });
  const confirm = (seen: ManifestRevision): void =>
    importing.mutate(seen, { onError: (failure) => void (wasOvertaken(failure) && preview.refetch()) });

  const revision = preview.isSuccess && !preview.isFetching ? preview.data : undefined;
  const changes = revision ? revision.counts.added + revision.counts.changed + revision.counts.removed : 0;
  // Said on the button, because a supplement taken for the whole list would remove all the rest.
  const removed = revision?.counts.removed;
  const confirmLabel = removed
    ? t('import.confirmRemoving', { removed: formatCount(removed) })
    : t('import.confirm');
  return (
    <Dialog
      wide
      title={t('import.title')}
      message={file.name}
      onDismiss={close}
      secondAction={{ label: t('common:cancel'), onPress: close }}
      action={
        revision &&
        (changes > 0
          ? { label: confirmLabel, busy: importing.isPending, onPress: () => confirm(revision) }
          : { label: t('import.another'), onPress: onPickAnother })
      }
      footer={
        wasOvertaken(importing.error) ? (
          revision && <Banner tone="warning" text={t('import.overtaken')} />
        ) : (
          <ChangeFailure failure={importing.error} />
        )
      }
    >
      {!revision &&
        (preview.isFetching ? <Spinner label={t('import.reading')} /> : <LoadingOrFailure read={preview} />)}
      {revision?.outcome === 'refused' && (
        <Banner tone="fault" text={t('import.refused')} detail={t('import.refusedHint')} />
      )}
      {revision?.outcome === 'previewed' && changes === 0 && <Banner tone="done" text={t('import.same')} />}
      {revision && <RevisionPreview revision={revision} />}
    </Dialog>
  );
}
