import type { IconName } from '../primitives/icon';

export type MessageTone = 'info' | 'success' | 'warning' | 'error';

export const MESSAGE_ICONS: Record<MessageTone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'warning',
};
