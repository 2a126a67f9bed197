import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing, ThemeOverride, useTheme } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

import { ProductImage } from '../product/product-image';

const SCROLL_EVENT_INTERVAL_MS = 50;

/** Fills its parent, and pages through the images. */
export function ImageGallery({ imageUrls }: { imageUrls: string[] }): ReactNode {
  const { t } = useI18n();
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);

  if (imageUrls.length <= 1) return <ProductImage imageUrl={imageUrls[0]} size="gallery" />;

  return (
    <View style={styles.fill} onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))}
        style={StyleSheet.absoluteFill}
      >
        {imageUrls.map((imageUrl, index) => (
          <View
            key={imageUrl}
            accessible
            role="img"
            aria-label={t.productDetail.imageOf(index + 1, imageUrls.length)}
            style={{ width: pageWidth, height: '100%' }}
          >
            <ProductImage imageUrl={imageUrl} size="gallery" />
          </View>
        ))}
      </ScrollView>
      <ThemeOverride scheme="light">
        <PageIndicator pageCount={imageUrls.length} pageIndex={pageIndex} />
      </ThemeOverride>
    </View>
  );
}

function PageIndicator({ pageCount, pageIndex }: { pageCount: number; pageIndex: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.indicator}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, { backgroundColor: colors.accent, opacity: index === pageIndex ? 1 : 0.25 }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  indicator: { position: 'absolute', right: spacing.lg, bottom: spacing.lg, flexDirection: 'row', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: radii.full },
});
