import { passKindSchema } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShift } from '@/entities/shift';
import { formatKg, formatWhen, joinFacts } from '@/shared/lib/format';
import { Column, Row, Text } from '@/shared/ui';
import { type Load, netOf } from '../model/weigh-draft';

function Figure({ label, kg, total }: { label: string; kg: number | null; total?: boolean }): ReactNode {
  const { t } = useTranslation('weighing');
  return (
    <Column gap={0} align={total ? 'flex-end' : 'flex-start'}>
      <Text step="caption" ink="second">
        {label}
      </Text>
      <Text step="heading" ink={total ? 'accent' : 'main'}>
        {kg === null ? t('noWeight') : formatKg(kg)}
      </Text>
    </Column>
  );
}

/** Gross, tare and net stand by the Save button, where a capture is seen without scrolling. */
export function LoadStrip({ load }: { load: Load }): ReactNode {
  const { t } = useTranslation('weighing');
  const { timezone } = useShift().site;
  const { gross, tare, first } = load;
  if (!gross && !tare) return null;
  return (
    <Row wrap gap={8} justify="space-between" role="status" aria-label={t('thisTruck')}>
      {passKindSchema.options.map((pass) => {
        const weight = load[pass];
        const earlier = first?.used && first.pass === pass && formatWhen(first.weighing.capturedAt, timezone);
        const typed = weight && !weight.rawFrame && t('typed');
        return (
          <Figure
            key={pass}
            label={joinFacts(t(`pass.${pass}`), earlier || typed)}
            kg={weight && weight.kg}
          />
        );
      })}
      <Figure total label={t('net')} kg={gross && tare && netOf(gross, tare)} />
    </Row>
  );
}
