import { LIMITS, reasonSchema } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { EntryDialog } from '@/entities/scan';
import { Field } from '@/shared/ui';

interface ReasonDialogProps {
  title: string;
  message: string;
  label: string;
  missingText: string;
  confirmLabel: string;
  danger?: boolean;
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the words that are kept with a void or a closing. */
export function ReasonDialog({
  label,
  missingText,
  confirmLabel,
  danger,
  onConfirm,
  ...dialog
}: ReasonDialogProps): ReactNode {
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const reason = reasonSchema.safeParse(text).data;

  function save(): Promise<unknown> | null {
    setTried(true);
    return reason ? onConfirm(reason) : null;
  }

  return (
    <EntryDialog {...dialog} action={{ label: confirmLabel, kind: danger ? 'danger' : 'main' }} onSave={save}>
      <Field
        multiline
        label={label}
        error={tried && !reason ? missingText : undefined}
        maxLength={LIMITS.noteLength}
        value={text}
        onChangeText={setText}
      />
    </EntryDialog>
  );
}
