import { Stack, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { BiometricRow } from '@/components/account/biometric-row';
import { DefaultBranchRow } from '@/components/account/default-branch-row';
import { LanguageRow } from '@/components/account/language-row';
import { SignOutRow } from '@/components/account/sign-out-row';
import { ConnectionBanner } from '@/components/state/connection-banner';
import {
  Card,
  Column,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Section,
  SwitchRow,
  Text,
} from '@/design-system';
import { useHasConsent } from '@/lib/analytics/use-has-consent';
import { useAppConfig } from '@/lib/config/use-app-config';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';
import { useSetting } from '@/lib/settings/use-setting';
import { useUser } from '@/lib/user/use-user';

export default function AccountScreen(): ReactNode {
  const { analytics, device, settingsStore } = useAppServices();
  const { t } = useI18n();
  const router = useRouter();
  const user = useUser();
  const arePricesHidden = useSetting('arePricesHidden');
  const hasConsent = useHasConsent();
  const privacyPolicyUrl = useAppConfig().data?.privacyPolicyUrl;

  return (
    <Screen edges={['bottom']} width="form" isScrollable>
      <Stack.Screen options={{ title: t.account.title }} />
      <ConnectionBanner />
      <Card accessible>
        <Row gap="md">
          <IconTile icon="business" />
          <Column flex={1} gap="xxs">
            <Text variant="heading">{user.companyName}</Text>
            <Text tone="secondary">{t.account.identity(user.customerNumber, user.username)}</Text>
          </Column>
        </Row>
      </Card>
      <Section title={t.account.preferences}>
        <ListGroup>
          <DefaultBranchRow />
          <LanguageRow />
          <SwitchRow
            icon="eye-off-outline"
            title={t.account.hidePrices}
            subtitle={t.account.hidePricesHint}
            value={arePricesHidden}
            onValueChange={(value) => settingsStore.setState({ arePricesHidden: value })}
          />
        </ListGroup>
      </Section>
      <Section title={t.account.security}>
        <ListGroup>
          <BiometricRow />
          <ListRow
            icon="key-outline"
            title={t.account.changePassword}
            hasChevron
            onPress={() => router.push('/account/password')}
          />
          <SwitchRow
            icon="stats-chart-outline"
            title={t.account.tracking}
            subtitle={t.account.trackingHint}
            value={hasConsent}
            onValueChange={analytics.setConsent}
          />
          {privacyPolicyUrl && (
            <ListRow
              role="link"
              icon="shield-checkmark-outline"
              title={t.signIn.privacyPolicy}
              hasChevron
              onPress={() => void device.openBrowser(privacyPolicyUrl)}
            />
          )}
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t.signIn.sendFeedback}
          hasChevron
          onPress={() => router.push('/feedback')}
        />
        <SignOutRow />
      </ListGroup>
      <Text variant="caption" tone="secondary" align="center">
        {t.account.version(device.appVersion)}
      </Text>
    </Screen>
  );
}
