import { Input, SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';

interface FieldRowProps {
  columnCount?: number;
  hint?: string;
  children: ReactNode;
}

export function FieldRow({ columnCount = 2, hint, children }: FieldRowProps): ReactNode {
  return (
    <div>
      <SimpleGrid cols={{ base: 1, xs: columnCount }}>{children}</SimpleGrid>
      {hint && <Input.Description mt={6}>{hint}</Input.Description>}
    </div>
  );
}
