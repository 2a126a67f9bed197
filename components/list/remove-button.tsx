import type { ReactNode } from 'react';

import { IconButton, type Action } from '@/design-system';

/** Removes the row at whose trailing edge it stands. */
export function RemoveButton(props: Action & { isDisabled?: boolean }): ReactNode {
  return <IconButton icon="close" size="small" tone="secondary" {...props} />;
}
