import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { Introduction } from '@/components/sign-in/introduction';
import { RegistrationLinks } from '@/components/sign-in/registration-links';
import { IconTile, ListGroup, ListRow, Screen } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

export default function RegistrationScreen(): ReactNode {
  const { t } = useI18n();
  const { title, message, benefits } = t.signIn.registration;

  return (
    <Screen edges={['bottom']} width="form" gap="xl" isScrollable footer={<RegistrationLinks />}>
      <Stack.Screen options={{ title: t.signIn.becomeCustomer }} />
      <Introduction title={title} message={message} hasBrandMark={false} />
      <ListGroup>
        <ListRow leading={<IconTile icon="pricetags-outline" />} {...benefits.prices} />
        <ListRow leading={<IconTile icon="cube-outline" />} {...benefits.stock} />
        <ListRow leading={<IconTile icon="people-outline" />} {...benefits.team} />
      </ListGroup>
    </Screen>
  );
}
