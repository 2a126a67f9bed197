import type { ReactNode } from 'react';

import { Column, IconButton, Row, SegmentedControl } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { ScanMode } from '@/lib/scanner/scanner-state';

const MODES: ScanMode[] = ['lookup', 'capture'];

type ScannerToolbarProps = {
  mode: ScanMode;
  isTorchOn: boolean;
  canUseTorch: boolean;
  onChangeMode: (mode: ScanMode) => void;
  onToggleTorch: () => void;
  onClose: () => void;
};

export function ScannerToolbar({
  mode,
  isTorchOn,
  canUseTorch,
  onChangeMode,
  onToggleTorch,
  onClose,
}: ScannerToolbarProps): ReactNode {
  const { t } = useI18n();

  return (
    <Row align="start" gap="md">
      <IconButton icon="close" label={t.scanner.close} variant="overlay" onPress={onClose} />
      <Column flex={1}>
        <SegmentedControl
          label={t.scanner.mode}
          options={MODES.map((value) => ({ value, label: t.scanner.modes[value] }))}
          value={mode}
          onChange={onChangeMode}
        />
      </Column>
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label={isTorchOn ? t.scanner.turnTorchOff : t.scanner.turnTorchOn}
        variant={isTorchOn ? 'filled' : 'overlay'}
        isDisabled={!canUseTorch}
        onPress={onToggleTorch}
      />
    </Row>
  );
}
