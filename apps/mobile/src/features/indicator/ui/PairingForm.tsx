import { INDICATOR_PROTOCOLS } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/shared/notifier';
import { Button, Card, ChoiceChips, IconButton, Text } from '@/shared/ui';
import { type Adapter, FIRST_PROTOCOL, type Pairing, rememberPairing } from '../model/pairing';
import { useAdapterSearch } from '../model/use-adapter-search';
import { useConnection } from '../model/use-indicator';
import { usePairing } from '../model/use-pairing';
import { LiveWeight } from './LiveWeight';
import { ReceptionCard } from './ReceptionCard';

interface AdapterCardProps {
  paired: Adapter | undefined;
  onChoose: (adapter: Adapter) => unknown;
}

function AdapterCard({ paired, onChoose }: AdapterCardProps): ReactNode {
  const { t } = useTranslation(['weighing', 'device']);
  const { adapters, searching, fault, searchAgain } = useAdapterSearch();
  // A connected adapter stops advertising, so a search does not find it.
  const listed = !paired || adapters.some(({ id }) => id === paired.id) ? adapters : [paired, ...adapters];

  function choose(chosenId: string): void {
    const adapter = listed.find(({ id }) => id === chosenId);
    if (adapter) onChoose(adapter);
  }

  return (
    <Card
      title={t('pairing.adapter')}
      right={
        <IconButton icon="refresh" label={t('pairing.searchAgain')} busy={searching} onPress={searchAgain} />
      }
    >
      {listed.length === 0 ? (
        !fault && <Text>{t(searching ? 'pairing.searching' : 'pairing.noneFound')}</Text>
      ) : (
        <ChoiceChips
          hideLabel
          label={t('pairing.adapter')}
          options={listed.map(({ id, name }) => ({ value: id, label: name }))}
          value={paired?.id}
          onChange={choose}
        />
      )}
      {fault && (
        <Text step="caption" ink="warning">
          {t(`device:link.${fault}`)}
        </Text>
      )}
    </Card>
  );
}

/** Each choice is remembered and tried at once, so the installer sees what it reads. */
export function PairingForm(): ReactNode {
  const { t } = useTranslation('weighing');
  const [pairing, setPairing] = usePairing();
  useConnection(pairing);

  const pair = (next: Pairing | null): Promise<void> =>
    rememberPairing(next).then(
      () => setPairing(next),
      () => toast(t('pairing.notSaved'), 'fault'),
    );

  return (
    <>
      <AdapterCard
        paired={pairing?.adapter}
        onChoose={(adapter) => pair({ adapter, protocol: pairing?.protocol ?? FIRST_PROTOCOL })}
      />
      {pairing && (
        <>
          <Card title={t('pairing.protocol')}>
            <ChoiceChips
              hideLabel
              label={t('pairing.protocol')}
              options={INDICATOR_PROTOCOLS.map((value) => ({ value, label: t(`protocol.${value}`) }))}
              value={pairing.protocol}
              onChange={(protocol) => pair({ ...pairing, protocol })}
            />
          </Card>
          <LiveWeight />
          <ReceptionCard />
          <Button kind="outlined" label={t('pairing.forget')} onPress={() => pair(null)} />
        </>
      )}
    </>
  );
}
