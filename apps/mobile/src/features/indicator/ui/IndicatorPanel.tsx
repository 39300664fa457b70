import { passKindSchema, type Weighing } from '@port-tally/domain';
import type { Weight } from '@port-tally/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signal } from '@/shared/device/feedback';
import { toast } from '@/shared/notifier';
import { Banner, Button, Column, Row, Text } from '@/shared/ui';
import { indicator, useConnection, useIndicator } from '../model/use-indicator';
import { usePairing } from '../model/use-pairing';
import { LiveWeight } from './LiveWeight';

interface CaptureProps {
  /** The weights that the truck has already. Their buttons step back, leaving the one still to press. */
  captured: Record<Weighing['pass'], Weight | null>;
  onCapture: (pass: Weighing['pass'], weight: Weight) => void;
}

function CaptureButtons({ captured, onCapture }: CaptureProps): ReactNode {
  const { t } = useTranslation('weighing');
  const refusal = useIndicator('refusal');

  function capture(pass: Weighing['pass']): void {
    const verdict = indicator.capture();
    if (verdict.ok) return onCapture(pass, { kg: verdict.kg, rawFrame: verdict.raw });
    signal('error');
    toast(t('notCaptured', { reason: t(`refusal.${verdict.reason}`) }), 'fault');
  }

  return (
    <Column gap={4}>
      <Row align="stretch">
        {passKindSchema.options.map((pass) => (
          <Button
            key={pass}
            grow
            tall={false}
            kind={captured[pass] ? 'outlined' : 'main'}
            label={t(`capture.${pass}`)}
            disabled={refusal !== null}
            onPress={() => capture(pass)}
          />
        ))}
      </Row>
      {/* Always there, so that a flickering weight does not move the form under a finger. */}
      <Text step="caption" ink="second" align="center">
        {refusal ? t(`refusal.${refusal}`) : t('readyToCapture')}
      </Text>
    </Column>
  );
}

/** The live weight and its capture buttons. The indicator is connected only while this is in front. */
export function IndicatorPanel({ onPair, ...capture }: CaptureProps & { onPair: () => void }): ReactNode {
  const { t } = useTranslation('weighing', { keyPrefix: 'pairing' });
  const [pairing] = usePairing();
  useConnection(pairing);
  return (
    <>
      {pairing === null ? (
        <Banner
          tone="waiting"
          icon="bluetooth"
          text={t('none')}
          detail={t('noneHint')}
          action={{ label: t('pair'), onPress: onPair }}
        />
      ) : (
        <LiveWeight />
      )}
      <CaptureButtons {...capture} />
    </>
  );
}
