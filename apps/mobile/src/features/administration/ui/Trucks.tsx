import { type Truck, truckInputSchema } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog, Register } from '@/entities/register';
import { formatKg } from '@/shared/lib/format';
import { StatusBadge } from '@/shared/ui';
import { saveTruck, useTrucks } from '../api/admin-calls';

function TruckForm({ truck }: { truck?: Truck }): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'trucks' });
  return (
    <FormDialog
      title={t(truck ? 'edit' : 'add')}
      schema={truckInputSchema}
      initial={{
        plate: truck?.plate ?? '',
        registryTareKg: String(truck?.registryTareKg ?? ''),
        retired: truck?.retired ?? false,
      }}
      fields={() => [
        {
          name: 'plate',
          label: t('plate'),
          wrongShape: t('plateShape'),
          refusedWith: 'conflict',
          keyboard: { autoCapitalize: 'characters' },
        },
        { name: 'registryTareKg', label: t('tare'), hint: t('tareHint'), kind: 'number', unit: 'kg' },
        Boolean(truck) && { name: 'retired', label: t('retired'), hint: t('retiredHint'), kind: 'switch' },
      ]}
      save={(input) => saveTruck(truck?.id, input)}
      done={t('saved')}
    />
  );
}

export function Trucks(): ReactNode {
  const { t } = useTranslation('admin');
  const [search, setSearch] = useState('');
  return (
    <Register
      title={t('trucks.title')}
      list={useTrucks(search)}
      search={{ label: t('trucks.search'), value: search, onChange: setSearch }}
      empty={{ icon: 'bus-outline', title: t('trucks.none'), hint: t('trucks.noneHint') }}
      offers={[{ label: t('trucks.add'), icon: 'add', dialog: <TruckForm /> }]}
      columns={[
        { title: t('trucks.plate'), cell: ({ plate }) => plate },
        { title: t('trucks.tare'), cell: ({ registryTareKg }) => formatKg(registryTareKg) },
        {
          title: t('status'),
          cell: ({ retired }) =>
            retired ? (
              <StatusBadge tone="neutral" icon="archive" label={t('trucks.retired')} />
            ) : (
              <StatusBadge tone="done" label={t('active')} />
            ),
        },
      ]}
      offersWidth={80}
      rowOffers={(truck) => [{ label: t('edit'), dialog: <TruckForm truck={truck} /> }]}
    />
  );
}
