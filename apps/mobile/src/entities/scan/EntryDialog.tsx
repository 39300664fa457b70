import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '@/shared/api';
import { Banner, type ButtonProps, Dialog } from '@/shared/ui';
import { useTriggerRefused } from './trigger';

interface EntryDialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  action?: Partial<Omit<ButtonProps, 'onPress'>>;
  /** Returns null when the fields are not right yet, having said why beside them. */
  onSave: () => Promise<unknown> | null;
  onClose: () => void;
}

/** A short form over a scanning screen. It closes once saved; a failure is shown and the input stays. */
export function EntryDialog({ action, onSave, onClose, children, ...words }: EntryDialogProps): ReactNode {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<unknown>(null);
  useTriggerRefused();
  return (
    <Dialog
      {...words}
      onDismiss={onClose}
      secondAction={{ label: t('cancel'), onPress: onClose }}
      action={{ label: t('save'), ...action, onPress: () => onSave()?.then(onClose, setFailure) }}
    >
      {failure !== null && <Banner tone="fault" text={failureText(failure)} />}
      {children}
    </Dialog>
  );
}
