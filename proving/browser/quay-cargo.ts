import type { ManifestLine } from '@port-tally/domain';

export const PIECE_LINES: Partial<ManifestLine>[] = [
  { cargoType: 'breakbulk', description: 'Cement in big bags', billOfLading: 'BL-7001', expectedQty: 60 },
  {
    cargoType: 'breakbulk',
    description: 'Steel coils, cold rolled',
    mark: 'NORD/22',
    billOfLading: 'BL-7002',
    expectedQty: 8,
  },
  {
    cargoType: 'breakbulk',
    description: 'Steel coils, hot rolled',
    mark: 'NORD/22',
    billOfLading: 'BL-7003',
    expectedQty: 6,
  },
  {
    cargoType: 'project',
    description: 'Transformer',
    mark: 'TRAFO-1',
    billOfLading: 'BL-7004',
    expectedQty: 1,
  },
];

/** The barcode on the back of a North American driving licence. */
export function licenceOf(firstName: string, lastName: string, number: string): string {
  const fields = [`DLDAQ${number}`, `DCS${lastName}`, `DAC${firstName}`, 'DAG12 SAMPLE STREET', 'DAJVA'];
  return `@\n\rANSI 636000090001DL00310100${fields.join('\n')}`;
}
