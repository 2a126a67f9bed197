import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { durationsMs, Icon, radii, spacing, ThemeOverride, useTheme } from '@/design-system';
import { useImageSource, type ImageWidth } from '@/lib/media/use-image-source';

export const PRODUCT_IMAGE_SIZES = { small: 48, medium: 56, large: 72 } as const;

/** `card` and `gallery` fill their parent. */
type ImageSize = keyof typeof PRODUCT_IMAGE_SIZES | 'card' | 'gallery';

const PIXEL_WIDTHS: Record<ImageSize, ImageWidth> = {
  small: 160,
  medium: 160,
  large: 160,
  card: 320,
  gallery: 640,
};

type ProductImageProps = { imageUrl: string | null | undefined; size: ImageSize };

/** Shows a neutral placeholder if there is no image or it fails to load. */
export function ProductImage({ imageUrl, size }: ProductImageProps): ReactNode {
  const { colors, isDark } = useTheme();
  const fullSource = useImageSource(imageUrl, PIXEL_WIDTHS[size]);
  // Offline, the cache may hold only the thumbnail that a list row has loaded.
  const thumbnailSource = useImageSource(imageUrl, PIXEL_WIDTHS.small);
  const [failedSources, setFailedSources] = useState<(string | null)[]>([]);
  const source = [fullSource, thumbnailSource].find((url) => !failedSources.includes(url));
  const backgroundColor = size === 'gallery' && !isDark ? colors.surface : colors.imageTile;

  return (
    <View aria-hidden style={[styles.tile, styles[size], { backgroundColor }]}>
      {!source ? (
        <ThemeOverride scheme="light">
          <Icon name="cube-outline" size={size in PRODUCT_IMAGE_SIZES ? 'lg' : 'xl'} tone="secondary" />
        </ThemeOverride>
      ) : (
        <Image
          source={source}
          recyclingKey={source}
          cachePolicy="memory-disk"
          contentFit="contain"
          transition={durationsMs.fast}
          onError={() => setFailedSources([fullSource, source])}
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', padding: spacing.xs, borderRadius: radii.tile },
  small: { width: PRODUCT_IMAGE_SIZES.small, height: PRODUCT_IMAGE_SIZES.small },
  medium: { width: PRODUCT_IMAGE_SIZES.medium, height: PRODUCT_IMAGE_SIZES.medium },
  large: { width: PRODUCT_IMAGE_SIZES.large, height: PRODUCT_IMAGE_SIZES.large },
  card: { flex: 1 },
  gallery: { flex: 1, borderRadius: 0 },
  image: { width: '100%', height: '100%' },
});
