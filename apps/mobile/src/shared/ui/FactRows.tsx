import type { ReactNode } from 'react';
import { Column, Row, Rule } from './Layout';
import { type Ink, Text, TextOrNode } from './Text';

interface Fact {
  label: string;
  value: ReactNode;
  ink?: Ink | undefined;
}

interface FactRowsProps {
  /** The one large figure, above the rows. */
  figure?: Fact;
  /** A row that is `false` or null is left out. */
  rows: readonly (Fact | false | null)[];
}

function FactRow({ label, value, ink }: Fact): ReactNode {
  return (
    <Row justify="space-between" gap={8} wrap>
      <Text ink="second">{label}</Text>
      <TextOrNode step="strong" ink={ink}>
        {value}
      </TextOrNode>
    </Row>
  );
}

export function FactRows({ figure, rows }: FactRowsProps): ReactNode {
  return (
    <Column gap={8}>
      {figure && (
        <Column gap={0} align="center">
          <Text step="label" ink="second">
            {figure.label}
          </Text>
          <TextOrNode step="figure" ink={figure.ink} align="center" maxFontSizeMultiplier={1.1}>
            {figure.value}
          </TextOrNode>
        </Column>
      )}
      {figure && rows.length > 0 && <Rule />}
      {rows.map((fact, place) => fact && <FactRow key={place} {...fact} />)}
    </Column>
  );
}
