import { useToast } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';

/** Returns a function that starts a call, or shows the number on a device without telephony. */
export function useCallBranch(): (phoneNumber: string) => void {
  const { device } = useAppServices();
  const { t } = useI18n();
  const { showToast } = useToast();

  return (phoneNumber) => {
    device
      .callPhoneNumber(phoneNumber)
      .catch(() => showToast({ message: t.productDetail.cannotCall(phoneNumber) }));
  };
}
