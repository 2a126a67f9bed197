import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Introduction } from '@/components/sign-in/introduction';
import { SignInForm } from '@/components/sign-in/sign-in-form';
import { Spacer } from '@/components/sign-in/spacer';
import { Column, Notice, Row, Screen, Text, TextLink, useLayout } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useSessionState } from '@/lib/session/use-session';

export default function SignInScreen(): ReactNode {
  const { t } = useI18n();
  const { isCompact } = useLayout();
  const router = useRouter();
  const signOutReason = useSessionState('signOutReason');

  return (
    <Screen edges={['top', 'bottom']} width="form" gap={isCompact ? 'xs' : 'md'} isScrollable>
      <Spacer />
      <Column gap="xl">
        <Introduction title={t.signIn.title} message={isCompact ? undefined : t.signIn.tagline} />
        {signOutReason && <Notice message={t.signIn.signOutReasons[signOutReason]} />}
        <SignInForm />
      </Column>
      <Spacer />
      <Column align="center">
        <Row justify="center" gap="xs" wrap>
          <Text>{t.signIn.noAccount}</Text>
          <TextLink label={t.signIn.becomeCustomer} onPress={() => router.push('/registration')} />
        </Row>
        <TextLink label={t.signIn.sendFeedback} onPress={() => router.push('/feedback')} />
      </Column>
    </Screen>
  );
}
