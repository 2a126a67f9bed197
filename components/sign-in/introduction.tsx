import type { ReactNode } from 'react';

import { BrandMark, Column, Text, useLayout } from '@/design-system';

const COMPACT_MARK_SIZE = 48;

type IntroductionProps = { title: string; message?: string; hasBrandMark?: boolean };

/** The brand mark and heading of a screen that is shown before sign-in. */
export function Introduction({ title, message, hasBrandMark = true }: IntroductionProps): ReactNode {
  const { isCompact } = useLayout();

  return (
    <Column gap="lg">
      {hasBrandMark && <BrandMark size={isCompact ? COMPACT_MARK_SIZE : undefined} />}
      <Column gap="sm">
        <Text role="heading" variant={isCompact ? 'title' : 'display'}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant={isCompact ? 'body' : 'bodyLarge'} tone="secondary">
            {message}
          </Text>
        )}
      </Column>
    </Column>
  );
}
