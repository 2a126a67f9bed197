import type { ReactNode } from 'react';

import { BrandMark, Column, Text } from '@/design-system';

type IntroductionProps = { title: string; message: string };

/** The brand mark and heading of a screen that is shown before sign-in. */
export function Introduction({ title, message }: IntroductionProps): ReactNode {
  return (
    <Column gap="lg">
      <BrandMark />
      <Column gap="xs">
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text variant="bodyLarge" tone="secondary">
          {message}
        </Text>
      </Column>
    </Column>
  );
}
