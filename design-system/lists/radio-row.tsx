import type { ReactElement } from 'react';

import { Icon } from '../primitives/icon';
import { ListRow, type ListRowProps } from './list-row';

type RadioRowProps = Pick<ListRowProps, 'title' | 'subtitle'> & {
  isSelected: boolean;
  onPress: () => void;
};

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      leading={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size="lg"
          tone={isSelected ? 'accent' : 'secondary'}
        />
      }
    />
  );
}
