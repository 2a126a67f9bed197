import { Image } from 'expo-image';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { durationsMs, radii, spacing, Text, useLayout, useTheme } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useImageSource } from '@/lib/media/use-image-source';

export const OFFER_BANNER_HEIGHT = 160;

export function OfferBanner({ offer }: { offer: Schemas['Offer'] }): ReactNode {
  const { colors } = useTheme();
  const { t, formatDate } = useI18n();
  const { isCompact, isLargeText } = useLayout();
  const source = useImageSource(offer.imageUrl, 1280);

  return (
    <View style={[styles.banner, { backgroundColor: colors.inverseSurface }]}>
      <Image
        aria-hidden
        source={source}
        contentPosition="right"
        transition={durationsMs.medium}
        style={StyleSheet.absoluteFill}
      />
      {isLargeText ? (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.overlay }]} />
      ) : (
        <Scrim />
      )}
      <View style={[styles.caption, !isLargeText && styles.besideImage]}>
        <Text variant={isCompact ? 'heading' : 'title'} tone="onDark">
          {offer.title}
        </Text>
        <Text variant="caption" tone="onDark">
          {t.home.offerSummary(offer.articleNumbers.length, formatDate(offer.validUntil))}
        </Text>
      </View>
    </View>
  );
}

/** Keeps white text legible on whatever image the supplier uploads. */
function Scrim(): ReactNode {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor="black" stopOpacity="0.4" />
          <Stop offset="0.7" stopColor="black" stopOpacity="0" />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1, minHeight: OFFER_BANNER_HEIGHT, overflow: 'hidden', borderRadius: radii.offer },
  caption: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
  },
  besideImage: { width: '64%' },
});
