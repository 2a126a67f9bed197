import { StyleSheet } from 'react-native';

import { sizes } from '../theme/tokens';

export const contentWidthStyles = StyleSheet.create({
  full: { width: '100%' },
  detail: { width: '100%', maxWidth: sizes.detailWidth, alignSelf: 'center' },
  form: { width: '100%', maxWidth: sizes.formWidth, alignSelf: 'center' },
});

export type ContentWidth = keyof typeof contentWidthStyles;
