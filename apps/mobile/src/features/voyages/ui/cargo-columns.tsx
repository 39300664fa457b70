import {
  type CargoListKind,
  lineCode,
  type ListedCargo,
  type ManifestLine,
  MEASURE_OF,
} from '@port-tally/domain';
import type { ReactNode } from 'react';
import { TraceButton } from '@/entities/trace-query';
import { formatAmount, LineStatus } from '@/entities/voyage';
import { i18n } from '@/shared/i18n';
import { formatCount, formatWhen } from '@/shared/lib/format';
import { CargoCode, Column, type TableColumn, Text } from '@/shared/ui';

/** A row of any of the voyage's lists. */
export type CargoRow = ListedCargo | ManifestLine;
export type CargoView = CargoListKind | 'lines';

const t = i18n.getFixedT(null, 'voyage', 'cargo');

function asCargo(row: CargoRow): ListedCargo {
  return 'lineNo' in row ? { id: row.id, quantity: row.tallied, line: row, scan: null, incident: null } : row;
}

function codeOf({ line, scan }: ListedCargo): string | null {
  return scan?.value || (line && lineCode(line));
}

function nameCell(cargo: ListedCargo): ReactNode {
  const code = codeOf(cargo);
  const description = cargo.line?.description;
  if (!code) return description || t('unnamed');
  return (
    <Column gap={0}>
      <CargoCode code={code} />
      {Boolean(description) && (
        <Text step="caption" ink="second" numberOfLines={2}>
          {description}
        </Text>
      )}
    </Column>
  );
}

function traceCell(cargo: ListedCargo): ReactNode {
  const query = codeOf(cargo);
  return query && <TraceButton query={query} />;
}

function amountColumn(
  title: string,
  amountOf: (line: ManifestLine, listed: number) => number,
): TableColumn<ListedCargo> {
  return {
    title,
    width: 76,
    kind: 'figure',
    cell: ({ line, quantity }) => line && formatAmount(MEASURE_OF[line.cargoType], amountOf(line, quantity)),
  };
}

function factColumns(view: CargoView, timeZone: string): TableColumn<ListedCargo>[] {
  const ofLine: TableColumn<ListedCargo>[] = [
    { title: t('line'), width: 56, cell: ({ line }) => line && line.lineNo },
    { title: t('billOfLading'), width: 150, cell: ({ line }) => line && line.billOfLading },
  ];
  const counts = [
    amountColumn(t('expected'), (line) => (line.withdrawn ? 0 : line.expectedQty)),
    amountColumn(t('tallied'), (line) => line.tallied),
  ];
  const ofCapture: TableColumn<ListedCargo>[] = [
    { title: t('quantity'), width: 70, cell: ({ quantity }) => formatCount(quantity) },
    { title: t('position'), cell: ({ scan }) => scan && scan.holdPosition },
    {
      title: t('time'),
      width: 90,
      cell: ({ incident, scan }) => {
        const capture = incident ?? scan;
        return capture && formatWhen(capture.capturedAt, timeZone);
      },
    },
  ];

  switch (view) {
    case 'lines':
      return [
        ...ofLine,
        { title: t('state'), width: 140, cell: ({ line }) => line && <LineStatus line={line} /> },
        ...counts,
      ];
    case 'missing':
    case 'excess':
      return [...ofLine, ...counts, amountColumn(t(`list.${view}`), (_, listed) => listed)];
    case 'unmanifested':
      return ofCapture;
    case 'held':
    case 'damaged':
      return [
        ...ofCapture,
        { title: t('note'), width: 180, cell: ({ incident }) => incident && incident.note },
      ];
  }
}

export function cargoColumns(view: CargoView, timeZone: string): TableColumn<CargoRow>[] {
  const columns: TableColumn<ListedCargo>[] = [
    { title: t('cargo'), width: 190, cell: nameCell },
    ...factColumns(view, timeZone),
    { title: t('trace'), width: 76, kind: 'actions', cell: traceCell },
  ];
  return columns.map((column) => ({ ...column, cell: (row) => column.cell(asCargo(row)) }));
}
