import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

/** Asks before the screen closes with an unsent message. */
export function DiscardMessageDialog({ hasUnsentMessage }: { hasUnsentMessage: boolean }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsentMessage, ({ data }) => setBlockedAction(data.action));

  function discardMessage(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t.feedback.discardTitle}
      confirmLabel={t.feedback.discard}
      cancelLabel={t.feedback.keepWriting}
      isDestructive
      onConfirm={discardMessage}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
