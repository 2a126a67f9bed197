import type { ReactNode } from 'react';

import { Introduction } from '@/components/sign-in/introduction';
import { Spacer } from '@/components/sign-in/spacer';
import {
  Button,
  Column,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Screen,
  TextLink,
  useLayout,
} from '@/design-system';
import { useAppConfig } from '@/lib/config/use-app-config';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';

export default function ConsentScreen(): ReactNode {
  const { analytics, device } = useAppServices();
  const { t } = useI18n();
  const { isCompact } = useLayout();
  const { consent } = t.signIn;
  const privacyPolicyUrl = useAppConfig().data?.privacyPolicyUrl;

  return (
    <Screen
      edges={['top', 'bottom']}
      width="form"
      isScrollable
      footer={
        <Row gap="sm">
          <Button label={consent.decline} flex={1} onPress={() => analytics.setConsent(false)} />
          <Button label={consent.allow} flex={1} onPress={() => analytics.setConsent(true)} />
        </Row>
      }
    >
      <Spacer />
      <Column gap="xl">
        <Introduction title={consent.title} message={consent.message} hasBrandMark={!isCompact} />
        <ListGroup>
          <ListRow leading={<IconTile icon="stats-chart-outline" />} {...consent.points.usage} />
          <ListRow leading={<IconTile icon="shield-checkmark-outline" />} {...consent.points.identifier} />
          <ListRow leading={<IconTile icon="toggle-outline" />} {...consent.points.choice} />
        </ListGroup>
      </Column>
      <Spacer />
      {privacyPolicyUrl && (
        <Row justify="center">
          <TextLink
            role="link"
            label={t.signIn.privacyPolicy}
            onPress={() => void device.openBrowser(privacyPolicyUrl)}
          />
        </Row>
      )}
    </Screen>
  );
}
