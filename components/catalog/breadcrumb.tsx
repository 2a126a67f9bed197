import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, sizes, spacing, Text, TextLink } from '@/design-system';
import type { Category } from '@/lib/catalog/category-tree';
import { useReturnToCategory } from '@/lib/catalog/use-return-to-category';
import { useI18n } from '@/lib/i18n/i18n-context';

type BreadcrumbProps = { ancestors: Category[]; currentName: string };

/** Wraps between levels, so that every level stays readable on any width. */
export function Breadcrumb({ ancestors, currentName }: BreadcrumbProps): ReactNode {
  const { t } = useI18n();
  const returnToCategory = useReturnToCategory();
  const links = [{ id: null, name: t.catalog.title }, ...ancestors];

  return (
    <View role="navigation" aria-label={t.catalog.breadcrumb} style={styles.breadcrumb}>
      {links.map(({ id, name }) => (
        <View key={String(id)} style={styles.level}>
          <TextLink role="link" variant="caption" label={name} onPress={() => returnToCategory(id)} />
          <Icon name="chevron-forward" size="xs" tone="secondary" />
        </View>
      ))}
      <View style={styles.level}>
        <Text variant="caption" weight="semibold">
          {currentName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  breadcrumb: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  // The touch targets extend into the space above and below their line.
  level: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
});
