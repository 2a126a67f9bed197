import type { ReactElement, ReactNode } from 'react';

import { TitleRow } from './title-row';

type ScreenTitleProps = {
  title: string;
  /** Trailing actions. */
  children?: ReactNode;
};

export function ScreenTitle(props: ScreenTitleProps): ReactElement {
  return <TitleRow variant="display" {...props} />;
}
