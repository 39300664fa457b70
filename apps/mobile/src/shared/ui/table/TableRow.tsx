import { space, stroke } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { styleHook } from '../../theme';
import { Text, TextOrNode } from '../Text';

export interface TableColumn<Item> {
  title: string;
  /** Words, a figure or an element. A stacked row leaves out a cell that is null. */
  cell: (item: Item) => ReactNode;
  /** The least room it needs, 120 unless given. Spare room is shared in proportion. */
  width?: number;
  /** Figures align right. Actions do too, and their title is only spoken. */
  kind?: 'figure' | 'actions';
}

const USUAL_WIDTH = 120;
/** In a stacked row, narrower actions stand beside the headline, and wider ones under the facts. */
const ONE_BUTTON_WIDTH = 100;

/** Whether the columns lack the room to stand side by side. */
export function mustStack<Item>(columns: readonly TableColumn<Item>[], room: number): boolean {
  return (
    columns.reduce((sum, { width = USUAL_WIDTH }) => sum + width + space[12], space[20] as number) > room
  );
}

function place<Item>({ width = USUAL_WIDTH, kind }: TableColumn<Item>): ViewStyle {
  return { flex: width, alignItems: kind ? 'flex-end' : 'stretch' };
}

export function TableHead<Item>({ columns }: { columns: readonly TableColumn<Item>[] }): ReactNode {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, styles.head]}>
      {columns.map((column) => (
        <View key={column.title} role="columnheader" aria-label={column.title} style={place(column)}>
          {column.kind !== 'actions' && (
            <Text step="label" ink="second" align={column.kind && 'right'}>
              {column.title}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

interface TableRowProps<Item> {
  columns: readonly TableColumn<Item>[];
  item: Item;
  /** The first cell becomes a headline, and the others are labelled beneath it. */
  stacked: boolean;
}

function StackedRow<Item>({ columns, item }: Omit<TableRowProps<Item>, 'stacked'>): ReactNode {
  const styles = useStyles();
  const [headline, ...others] = columns.map((column) => ({ ...column, content: column.cell(item) }));
  const filled = others.filter(({ content }) => content === 0 || Boolean(content));
  const actions = filled.filter(({ kind }) => kind === 'actions');
  const facts = filled.filter(({ kind }) => kind !== 'actions');
  const besideHeadline = actions.every(({ width = USUAL_WIDTH }) => width < ONE_BUTTON_WIDTH);
  const actionCells = actions.map(({ title, content }) => (
    <View key={title} role="cell" style={!besideHeadline && styles.ownLine}>
      {content}
    </View>
  ));
  return (
    <View role="row" style={[styles.row, styles.stacked]}>
      <View style={styles.topLine}>
        <View role="cell" style={styles.headline}>
          <TextOrNode step="strong">{headline?.content}</TextOrNode>
        </View>
        {besideHeadline && actionCells}
      </View>
      {facts.map(({ title, content, width = USUAL_WIDTH }) => (
        <View key={title} role="cell" style={[styles.fact, { flexBasis: width }]}>
          <Text step="caption" ink="second">
            {title}
          </Text>
          <TextOrNode>{content}</TextOrNode>
        </View>
      ))}
      {!besideHeadline && actionCells}
    </View>
  );
}

export function TableRow<Item>({ columns, item, stacked }: TableRowProps<Item>): ReactNode {
  const styles = useStyles();
  if (stacked) return <StackedRow columns={columns} item={item} />;
  return (
    <View role="row" style={styles.row}>
      {columns.map((column, index) => (
        <View key={column.title} role="cell" style={place(column)}>
          <TextOrNode step={index === 0 ? 'strong' : 'body'}>{column.cell(item)}</TextOrNode>
        </View>
      ))}
    </View>
  );
}

const useStyles = styleHook(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space[12],
    rowGap: space[8],
    minHeight: space[48],
    paddingHorizontal: space[16],
    paddingVertical: space[8],
    borderTopColor: colours.rule,
    borderTopWidth: stroke.card,
  },
  head: { minHeight: space[40], backgroundColor: colours.inset },
  stacked: { flexWrap: 'wrap', alignItems: 'flex-start', paddingVertical: space[12] },
  topLine: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space[8] },
  headline: { flexGrow: 1, flexShrink: 1, flexBasis: 176 },
  ownLine: { width: '100%' },
  fact: { flexGrow: 1, flexShrink: 1 },
}));
