import { zodResolver } from '@hookform/resolvers/zod';
import type { ArchiveFilter } from '@port-tally/domain';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { i18n } from '@/shared/i18n';
import { useDebounced } from '@/shared/lib/use-debounced';

const dateSchema = z.iso.date();
const asDate = (text: string): string | undefined => dateSchema.safeParse(text.trim()).data;
const blankOrDate = z
  .string()
  .refine((text) => text.trim() === '' || asDate(text), i18n.t('voyage:archive.badDate'));

const formSchema = z
  .object({ from: blankOrDate, to: blankOrDate, search: z.string() })
  .refine(({ from, to }) => !asDate(from) || !asDate(to) || from.trim() <= to.trim(), {
    path: ['to'],
    message: i18n.t('voyage:archive.reversed'),
  });
type ArchiveFields = z.infer<typeof formSchema>;

interface ArchiveForm {
  control: Control<ArchiveFields>;
  dates: Pick<ArchiveFilter, 'from' | 'to'>;
  search: string;
}

/** Filters apply as they are typed. A date counts once it is whole. */
export function useArchiveForm(): ArchiveForm {
  const { control } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { from: '', to: '', search: '' },
  });
  const [from, to, search] = useWatch({ control, name: ['from', 'to', 'search'] });
  return { control, dates: { from: asDate(from), to: asDate(to) }, search: useDebounced(search.trim()) };
}
