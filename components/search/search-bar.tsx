import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { IconButton, Row, SearchField, spacing } from '@/design-system';
import { MAX_SEARCH_QUERY_LENGTH } from '@/domain/limits';
import { useI18n } from '@/lib/i18n/i18n-context';
import { addRecentSearch } from '@/lib/search/recent-search-store';
import { useUserServices } from '@/lib/services/services-context';

import { ScanButton } from '../scanner/scan-button';

const DEBOUNCE_DELAY_MS = 200;

type SearchBarProps = {
  text: string;
  placeholder: string;
  autoFocus: boolean;
  /** Debounced. Until then the typed text is local state, so a keystroke renders only this component. */
  onTextChange: (text: string) => void;
};

export function SearchBar({ text, placeholder, autoFocus, onTextChange }: SearchBarProps): ReactNode {
  const { t } = useI18n();
  const { recentSearchStore } = useUserServices();
  const inputRef = useRef<TextInput>(null);
  const [pendingText, setPendingText] = useState<string | null>(null);
  const value = pendingText ?? text;

  const commitText = useDebouncedCallback((typedText: string) => {
    setPendingText(null);
    onTextChange(typedText);
  }, DEBOUNCE_DELAY_MS);

  function changeText(typedText: string): void {
    setPendingText(typedText);
    commitText(typedText);
    if (typedText !== '') return;
    commitText.flush();
    inputRef.current?.focus();
  }

  function finishEditing(): void {
    commitText.flush();
    addRecentSearch(recentSearchStore, value);
  }

  return (
    <Row gap="sm">
      <View style={styles.backButton}>
        <IconButton icon="chevron-back" label={t.common.back} onPress={() => router.back()} />
      </View>
      <SearchField
        ref={inputRef}
        label={t.search.fieldLabel}
        clearLabel={t.search.clearField}
        placeholder={placeholder}
        value={value}
        autoFocus={autoFocus}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        flex={1}
        onChangeText={changeText}
        onSubmitEditing={finishEditing}
        onBlur={finishEditing}
      />
      <ScanButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the gutter and the gap, which leaves more width for the field.
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
