import type { ReactNode } from 'react';

import { IconButton, useToast } from '@/design-system';
import { createCsvFile, type ExportLine } from '@/lib/export/create-csv-file';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';
import { useSetting } from '@/lib/settings/use-setting';

export function ShareCsvButton({ title, lines }: { title: string; lines: ExportLine[] }): ReactNode {
  const { device } = useAppServices();
  const { t, language } = useI18n();
  const { showToast } = useToast();
  const arePricesHidden = useSetting('arePricesHidden');

  function shareLines(): void {
    const file = createCsvFile({ title, lines, language, hasPrices: !arePricesHidden });
    device.shareFile(file).catch(() => showToast({ tone: 'error', message: t.errors.unexpected }));
  }

  return <IconButton icon="share-outline" label={t.order.csv.share} onPress={shareLines} />;
}
