import { languageSchema, type Language } from '@home-energy/core/model/fields';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return languageSchema.parse(useTranslation().i18n.language);
}
