import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

export function NameCell({ name, facts }: { name: string; facts: string }): ReactNode {
  return (
    <Column gap={0}>
      <Text step="strong">{name}</Text>
      {facts !== '' && (
        <Text step="caption" ink="second">
          {facts}
        </Text>
      )}
    </Column>
  );
}
