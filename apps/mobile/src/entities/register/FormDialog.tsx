import { zodResolver } from '@hookform/resolvers/zod';
import { RequestFailure } from '@port-tally/sync';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { failureText } from '@/shared/api';
import { toast } from '@/shared/notifier';
import { Banner, ConfirmDialog, Text } from '@/shared/ui';
import { useServerChange } from '../server-data';
import { useOwnDialog } from './dialog-slot';
import { type FormFieldSpec, type FormShape, plainWords, type Typed, withNumbersRead } from './form-fields';
import { SpecifiedField } from './SpecifiedField';
import { useLeaveGuard } from './use-leave-guard';

interface FormDialogProps<Name extends string, Parsed, Saved> extends FormShape<Name>, PropsWithChildren {
  title: string;
  message?: string | undefined;
  /** The server's own contract, so that the form refuses just what the server would. */
  schema: z.ZodType<Parsed>;
  saveLabel?: string;
  save: (input: Parsed) => Promise<Saved>;
  done: string;
  onSaved?: (saved: Saved) => void;
}

/** Every add and edit. It stays open until the save is through, and asks before dropping what was typed. */
export function FormDialog<Name extends string, Parsed, Saved>(
  props: FormDialogProps<Name, Parsed, Saved>,
): ReactNode {
  const { title, message, schema, initial, implied, saveLabel, save, done, onSaved, children } = props;
  const { t } = useTranslation(['admin', 'common']);
  const { close } = useOwnDialog();
  const [leaving, setLeaving] = useState(false);
  const fieldsFor = (typed: Partial<Typed>): FormFieldSpec[] =>
    props.fields(typed).filter((field) => field !== false);

  const { control, handleSubmit, setError, formState } = useForm<Typed, unknown, Parsed>({
    defaultValues: initial,
    resolver: (typed, ...rest) => {
      const shown = fieldsFor(typed);
      const read = z.transform((all: Typed): unknown => ({
        ...withNumbersRead(all, shown),
        ...implied?.(all),
      }));
      return zodResolver(read.pipe(schema), { error: (issue) => plainWords(issue, shown) })(typed, ...rest);
    },
  });
  const fields = fieldsFor(useWatch({ control }));
  const fieldBlamedFor = (failure: Error | null): FormFieldSpec | undefined =>
    failure instanceof RequestFailure
      ? fields.find((field) => field.refusedWith === failure.code)
      : undefined;

  const saving = useServerChange(save);
  const submit = handleSubmit((input) =>
    saving.mutate(input, {
      onSuccess(saved) {
        toast(done);
        close();
        onSaved?.(saved);
      },
      onError(failure) {
        const field = fieldBlamedFor(failure);
        if (field) setError(field.name, { message: failure.message }, { shouldFocus: true });
      },
    }),
  );
  const { isDirty, errors } = formState;
  // A text field in error takes the focus. Chips cannot, and may be scrolled out of sight.
  const unanswered = fields.find((field) => 'options' in field && errors[field.name]);
  const failure = fieldBlamedFor(saving.error) ? null : saving.error;
  useLeaveGuard(isDirty, () => setLeaving(true));

  return (
    <>
      <ConfirmDialog
        title={title}
        message={message}
        confirmLabel={saveLabel ?? t('common:save')}
        busy={saving.isPending}
        onConfirm={() => void submit()}
        onCancel={() => (isDirty ? setLeaving(true) : close())}
        footer={
          unanswered ? (
            <Text step="label" ink="fault">
              {t('form.unanswered', {
                label: unanswered.label,
                problem: errors[unanswered.name]?.message ?? '',
              })}
            </Text>
          ) : (
            failure && <Banner tone="fault" text={t('form.failed')} detail={failureText(failure)} />
          )
        }
      >
        {fields.map((spec) => (
          <SpecifiedField
            key={spec.name}
            spec={spec}
            control={control}
            onEnter={spec === fields.at(-1) && !saving.isPending ? () => void submit() : undefined}
          />
        ))}
        {children}
      </ConfirmDialog>
      <ConfirmDialog
        danger
        visible={leaving}
        title={t('form.discardTitle')}
        message={t('form.discardMessage')}
        confirmLabel={t('form.discard')}
        cancelLabel={t('form.keep')}
        onConfirm={close}
        onCancel={() => setLeaving(false)}
      />
    </>
  );
}
