import type { ReactNode } from 'react';

import { Button, Notice, sizes, Skeleton } from '@/design-system';
import { useAppConfig } from '@/lib/config/use-app-config';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';

/** Buttons for the supplier's pages. The server's configuration decides which of them exist. */
export function RegistrationLinks(): ReactNode {
  const { device } = useAppServices();
  const { t } = useI18n();
  const { data: config, error, refetch } = useAppConfig();
  const { registration } = t.signIn;

  if (!config && error) {
    const action = { label: t.common.retry, onPress: () => void refetch() };
    return <Notice tone="error" message={getErrorMessage(error, t)} action={action} />;
  }
  if (!config) return <Skeleton height={sizes.largeControl} radius="control" />;

  const { registrationUrl, branchFinderUrl } = config;
  return (
    <>
      {registrationUrl ? (
        <Button
          label={registration.register}
          icon="open-outline"
          onPress={() => void device.openBrowser(registrationUrl)}
        />
      ) : (
        <Notice message={registration.contactRepresentative} />
      )}
      {branchFinderUrl && (
        <Button
          label={registration.findBranch}
          icon="location-outline"
          variant="tonal"
          onPress={() => void device.openBrowser(branchFinderUrl)}
        />
      )}
    </>
  );
}
