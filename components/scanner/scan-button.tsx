// SEAM: its owner replaces this file.
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/design-system';
export function ScanButton(): ReactNode {
  return (
    <IconButton
      icon="barcode-outline"
      label="Scan a barcode"
      variant="filled"
      shape="square"
      size="large"
      onPress={() => router.push('/scanner')}
    />
  );
}
