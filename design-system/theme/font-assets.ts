import type { FontSource } from 'expo-font';

import { FONT_FAMILIES, ICON_FONT_FAMILY } from './typography';

export const FONT_ASSETS: Record<string, FontSource> = {
  [FONT_FAMILIES.regular]: require('../../assets/fonts/IBMPlexSans-Regular.ttf'),
  [FONT_FAMILIES.medium]: require('../../assets/fonts/IBMPlexSans-Medium.ttf'),
  [FONT_FAMILIES.semibold]: require('../../assets/fonts/IBMPlexSans-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../../assets/fonts/IBMPlexSans-Bold.ttf'),
  [FONT_FAMILIES.monospace]: require('../../assets/fonts/IBMPlexMono-Regular.ttf'),
  [ICON_FONT_FAMILY]: require('../../assets/fonts/Ionicons-Subset.ttf'),
};
