import type { ReactElement, ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="md">
      <Text role="heading" variant="section">
        {title}
      </Text>
      {children}
    </Column>
  );
}
