import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EdgeFade, Icon, spacing, Text, TextLink, useLayout } from '@/design-system';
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
    <View style={[styles.container, { marginHorizontal: -gutter }]}>
      <ScrollView
        ref={scrollViewRef}
        role="navigation"
        aria-label={t.catalog.breadcrumb}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      >
        {links.map(({ id, name }) => (
          <Fragment key={String(id)}>
            <TextLink role="link" variant="caption" label={name} onPress={() => returnToCategory(id)} />
            <Icon name="chevron-forward" size="xs" tone="secondary" />
          </Fragment>
        ))}
        <Text variant="caption" weight="semibold">
          {currentName}
        </Text>
      </ScrollView>
      <EdgeFade edge="left" width={gutter} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already provide the space above and below the line.
  container: { overflow: 'hidden', marginVertical: -spacing.sm },
  content: { alignItems: 'center', gap: spacing.xs },
});
