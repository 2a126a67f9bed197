import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

export function ScanButton(): ReactNode {
  const { t } = useI18n();
  const router = useRouter();

  function openScanner(): void {
    Keyboard.dismiss();
    router.navigate('/scanner');
  }

  return (
    <IconButton
      icon="barcode-outline"
      label={t.scanner.open}
      variant="filled"
      shape="square"
      size="large"
      onPress={openScanner}
    />
  );
}
