import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon, spacing, Text, TextLink, useLayout } from '@/design-system';
import type { Category } from '@/lib/catalog/category-tree';
import { useReturnToCategory } from '@/lib/catalog/use-return-to-category';
import { useI18n } from '@/lib/i18n/i18n-context';

type BreadcrumbProps = { ancestors: Category[]; currentName: string };

/** One line that stays scrolled to its end, so that `currentName` is visible on any width. */
export function Breadcrumb({ ancestors, currentName }: BreadcrumbProps): ReactNode {
  const { t } = useI18n();
  const { gutter } = useLayout();
  const returnToCategory = useReturnToCategory();
  const scrollViewRef = useRef<ScrollView>(null);
  const links = [{ id: null, name: t.catalog.title }, ...ancestors];

  return (
    <ScrollView
      ref={scrollViewRef}
      role="navigation"
      aria-label={t.catalog.breadcrumb}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={[styles.scrollView, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      {links.map(({ id, name }) => (
        <Fragment key={String(id)}>
          <TextLink role="link" label={name} onPress={() => returnToCategory(id)} />
          <Icon name="chevron-forward" size="xs" tone="secondary" />
        </Fragment>
      ))}
      <Text weight="semibold">{currentName}</Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already provide the space above and below the line.
  scrollView: { flexGrow: 0, marginVertical: -spacing.sm },
  content: { alignItems: 'center', gap: spacing.xs },
});
