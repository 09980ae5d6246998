import { changeLanguage } from 'i18next';
import { useLayoutEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptionalHome, useOptionalUser, useServices } from '../data/index.ts';
import { chooseLanguage, chooseLocale } from '../locales/i18n.ts';
import { createFormatters } from '../ui/formatters.ts';
import { FormatContext } from '../ui/use-format.ts';

/** Applies the account's language and the home's time zone, or the system's without them. */
export function LocaleProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { getSystemLocale, setDocumentLanguage } = useServices();
  const [systemLocale] = useState(getSystemLocale);
  const language = useOptionalUser()?.language ?? chooseLanguage(systemLocale.languageTags);
  const timezone = useOptionalHome()?.timezone ?? systemLocale.timezone;
  const locale = chooseLocale(language, systemLocale.languageTags);

  useLayoutEffect(() => {
    void changeLanguage(language);
    setDocumentLanguage?.(language);
  }, [language, setDocumentLanguage]);

  const formatters = useMemo(() => createFormatters(locale, timezone, t), [locale, timezone, t]);
  return <FormatContext value={formatters}>{children}</FormatContext>;
}
