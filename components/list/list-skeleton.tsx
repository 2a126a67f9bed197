import type { ReactNode } from 'react';

import { Column, ListGroup, Row, Skeleton } from '@/design-system';

const LINE_WIDTHS = ['85%', '55%', '35%', '45%'] as const;

type ListSkeletonProps = {
  rowCount: number;
  lineCount: 1 | 2 | 3 | 4;
  /** Side length of the leading image. Omit it for rows without one. */
  imageSize?: number;
};

export function ListSkeleton({ rowCount, lineCount, imageSize }: ListSkeletonProps): ReactNode {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} align="start" gap="md" padding="md">
          {imageSize !== undefined && <Skeleton width={imageSize} height={imageSize} radius="tile" />}
          <Column flex={1} gap="sm" paddingVertical="xxs">
            {LINE_WIDTHS.slice(0, lineCount).map((width) => (
              <Skeleton key={width} width={width} />
            ))}
          </Column>
        </Row>
      ))}
    </ListGroup>
  );
}
