import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing, type Spacing } from '../theme/tokens';

const ALIGN_VALUES = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;
const JUSTIFY_VALUES = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
} as const;

type FlexProps = Omit<ViewProps, 'style'> & {
  gap?: Spacing;
  align?: keyof typeof ALIGN_VALUES;
  justify?: keyof typeof JUSTIFY_VALUES;
  wrap?: boolean;
  flex?: number;
  padding?: Spacing;
  paddingHorizontal?: Spacing;
  paddingVertical?: Spacing;
};

function Flex({
  direction,
  gap = 'none',
  align = 'stretch',
  justify = 'start',
  wrap,
  flex,
  padding = 'none',
  paddingHorizontal = padding,
  paddingVertical = padding,
  ...viewProps
}: FlexProps & { direction: 'row' | 'column' }): ReactElement {
  return (
    <View
      {...viewProps}
      style={{
        flex,
        flexDirection: direction,
        flexWrap: wrap ? 'wrap' : 'nowrap',
        alignItems: ALIGN_VALUES[align],
        justifyContent: JUSTIFY_VALUES[justify],
        gap: spacing[gap],
        paddingHorizontal: spacing[paddingHorizontal],
        paddingVertical: spacing[paddingVertical],
      }}
    />
  );
}

export function Row({ align = 'center', ...flexProps }: FlexProps): ReactElement {
  return <Flex direction="row" align={align} {...flexProps} />;
}

export function Column(props: FlexProps): ReactElement {
  return <Flex direction="column" {...props} />;
}
