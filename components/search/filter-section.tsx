import type { ReactNode } from 'react';

import { Column, Text } from '@/design-system';

export function FilterSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text role="heading" weight="semibold">
        {title}
      </Text>
      {children}
    </Column>
  );
}
