import type { PropsWithChildren, ReactNode } from 'react';
import { toast } from '@/shared/notifier';
import { ConfirmDialog } from '@/shared/ui';
import { ChangeFailure, useServerChange } from '../server-data';
import { useOwnDialog } from './dialog-slot';

interface ActionDialogProps extends PropsWithChildren {
  words: { title: string; message: string; confirm: string; done: string };
  danger?: boolean;
  act: () => Promise<unknown>;
}

/** Asks before a change that needs no input, and stays open if it fails. */
export function ActionDialog({ words, danger, act, children }: ActionDialogProps): ReactNode {
  const { close } = useOwnDialog();
  const acting = useServerChange(async () => {
    await act();
    toast(words.done);
    close();
  });
  return (
    <ConfirmDialog
      title={words.title}
      message={words.message}
      confirmLabel={words.confirm}
      danger={danger}
      busy={acting.isPending}
      onConfirm={() => acting.mutate(undefined)}
      onCancel={close}
      footer={<ChangeFailure failure={acting.error} />}
    >
      {children}
    </ConfirmDialog>
  );
}
