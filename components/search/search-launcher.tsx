import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row, SearchFieldButton } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

import { ScanButton } from '../scanner/scan-button';

/** Looks like the search screen's field and opens that screen. */
export function SearchLauncher(): ReactNode {
  const { t } = useI18n();

  return (
    <Row gap="sm">
      <SearchFieldButton
        label={t.search.fieldLabel}
        placeholder={t.search.placeholder}
        flex={1}
        onPress={() => router.push('/search')}
      />
      <ScanButton />
    </Row>
  );
}
