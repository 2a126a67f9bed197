import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../controls/button';
import { Notice } from '../feedback/notice';
import { Column } from '../primitives/flex';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';
import { radii, shadows, spacing } from '../theme/tokens';

type ConfirmDialogProps = {
  isOpen: boolean;
  title: string;
  message?: string;
  /** The reason why the confirmed action failed. */
  error?: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
};

export function ConfirmDialog({
  isOpen,
  title,
  message,
  error,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isBusy,
}: ConfirmDialogProps): ReactElement {
  const { colors } = useTheme();

  function requestClose(): void {
    if (!isBusy) onCancel();
  }

  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      onRequestClose={requestClose}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      navigationBarTranslucent
      statusBarTranslucent
      transparent
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={{ backgroundColor: colors.overlay }}
        contentContainerStyle={styles.backdrop}
      >
        <View
          onAccessibilityEscape={requestClose}
          style={[styles.dialog, { backgroundColor: colors.surface }]}
        >
          <Column gap="sm">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text tone="secondary">{message}</Text> : null}
            {error ? <Notice tone="error" message={error} /> : null}
          </Column>
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="outline" isDisabled={isBusy} onPress={onCancel} />
          </Column>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
});
