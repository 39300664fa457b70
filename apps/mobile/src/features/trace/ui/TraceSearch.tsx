import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, traceQuerySchema } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, IconButton } from '@/shared/ui';

const resolver = zodResolver(traceQuerySchema);

export function TraceSearch({
  query,
  onSearch,
}: {
  query: string;
  onSearch: (query: string) => unknown;
}): ReactNode {
  const { t } = useTranslation('trace');
  const { control, handleSubmit } = useForm({ resolver, values: { query } });
  const search = handleSubmit((typed) => onSearch(typed.query));
  return (
    <FormField
      control={control}
      name="query"
      label={t('query')}
      errorText={t('queryMissing')}
      autoCapitalize="characters"
      enterKeyHint="search"
      maxLength={LIMITS.codeLength}
      onSubmitEditing={() => search()}
      right={<IconButton kind="main" icon="search" label={t('search')} onPress={search} />}
    />
  );
}
