import { useState, type ReactNode } from 'react';

import { ListGroup, ListRow, RadioRow, Sheet } from '@/design-system';
import type { Language } from '@/lib/i18n/dictionaries';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';
import { useSetting } from '@/lib/settings/use-setting';

const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch' };
const LANGUAGE_OPTIONS = [null, 'en', 'de'] as const;

export function LanguageRow(): ReactNode {
  const { settingsStore } = useAppServices();
  const { t } = useI18n();
  const selectedLanguage = useSetting('language');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getLanguageName(language: Language | null): string {
    return language === null ? t.account.deviceLanguage : LANGUAGE_NAMES[language];
  }

  function selectLanguage(language: Language | null): void {
    settingsStore.setState({ language });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t.account.language}
        value={getLanguageName(selectedLanguage)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t.account.language}
        closeLabel={t.common.close}
      >
        <ListGroup role="radiogroup">
          {LANGUAGE_OPTIONS.map((language) => (
            <RadioRow
              key={language ?? 'device'}
              title={getLanguageName(language)}
              isSelected={language === selectedLanguage}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
