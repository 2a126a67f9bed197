import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { useAppServices } from '../services/services-context';
import { useSetting } from '../settings/use-setting';
import { createDateFormatters, type DateFormatters } from './date-formatters';
import { DICTIONARIES, selectLanguage, type Dictionary, type Language } from './dictionaries';
import { createNumberFormatters, type NumberFormatters } from './number-formatters';

export type I18n = { language: Language; t: Dictionary } & NumberFormatters & DateFormatters;

const I18nContext = createContext<I18n | null>(null);

export function I18nProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, device } = useAppServices();
  const language = useSetting('language') ?? selectLanguage(device.getLanguageCodes());
  const arePricesHidden = useSetting('arePricesHidden');

  const i18n = useMemo((): I18n => {
    const t = DICTIONARIES[language];
    return { language, t, ...createNumberFormatters(t, arePricesHidden), ...createDateFormatters(t, clock) };
  }, [language, arePricesHidden, clock]);

  return <I18nContext value={i18n}>{children}</I18nContext>;
}

export function useI18n(): I18n {
  const i18n = use(I18nContext);
  if (!i18n) throw new Error('useI18n requires an I18nProvider ancestor');
  return i18n;
}
