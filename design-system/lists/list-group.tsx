import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Divider } from '../primitives/divider';
import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Card } from './card';

export function ListGroup({
  children,
  ...viewProps
}: Omit<ViewProps, 'style'> & { flex?: number }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card padding="none" {...viewProps}>
      <View style={[styles.clipped, styles.first, styles.last, styles.rows]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

type ListGroupItemProps = { isFirst: boolean; isLast: boolean; isSelected?: boolean; children: ReactNode };

/** Gives the rows of a virtualized list the appearance of one `ListGroup`. */
export function ListGroupItem({ isFirst, isLast, isSelected, children }: ListGroupItemProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.clipped,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
      {isSelected && (
        <>
          <View style={[styles.selection, styles.selectionTint, { backgroundColor: colors.accent }]} />
          <View style={[styles.selection, styles.selectionBar, { backgroundColor: colors.accent }]} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  rows: { flexGrow: 1 },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  selection: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  selectionTint: { right: 0, opacity: 0.07 },
  selectionBar: { width: spacing.xs },
});
