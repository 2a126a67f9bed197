import type { ReactNode } from 'react';

import { Banner, Button, Column, Notice, Row, Screen, Text, TextField, TextLink } from '@/design-system';
import { useIsOffline } from '@/lib/connectivity/use-is-offline';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useIsResolvingList } from '@/lib/quick-order/use-resolve-list';

import { ListTips } from './list-tips';
import { ReviewSkeleton } from './review-skeleton';
import { useListInput } from './use-list-input';

/** The first step: type or paste a list, or pick a file. */
export function ListEntry(): ReactNode {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  const isResolving = useIsResolvingList();
  const { text, errorMessage, setText, clearText, pasteText, submitText, submitFile } = useListInput();
  const hasText = text.trim() !== '';

  if (isResolving) return <ReviewSkeleton />;

  const footer = (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button label={t.quickOrder.findArticles} isDisabled={!hasText} onPress={submitText} />
    </>
  );

  return (
    <Screen
      isScrollable
      width="form"
      header={isOffline && <Banner message={t.quickOrder.offline} />}
      footer={footer}
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t.quickOrder.introTitle}
        </Text>
        <Text tone="secondary">{t.quickOrder.intro}</Text>
      </Column>
      <TextField
        label={t.quickOrder.materialList}
        placeholder={t.quickOrder.placeholder}
        value={text}
        onChangeText={setText}
        multiline
        numberOfLines={6}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Row wrap gap="sm">
        <Button
          flex={1}
          variant="tonal"
          size="medium"
          icon="clipboard-outline"
          label={t.quickOrder.paste}
          onPress={() => void pasteText()}
        />
        <Button
          flex={1}
          variant="tonal"
          size="medium"
          icon="document-attach-outline"
          label={t.quickOrder.pickFile}
          onPress={() => void submitFile()}
        />
      </Row>
      {hasText ? (
        <Row justify="center">
          <TextLink icon="trash-outline" label={t.quickOrder.clear} onPress={clearText} />
        </Row>
      ) : (
        <ListTips />
      )}
    </Screen>
  );
}
