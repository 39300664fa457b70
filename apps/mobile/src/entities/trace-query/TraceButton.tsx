import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/ui';
import { useTraceQuery } from './TraceQueryProvider';

export function TraceButton({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const [, ask] = useTraceQuery();
  function trace(): void {
    ask({ query });
    router.push('/desk/trace');
  }
  return <Button kind="outlined" label={t('desk.trace')} onPress={trace} />;
}
