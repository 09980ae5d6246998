import { listNews } from '@home-energy/core/api/news';
import { useApiQuery } from '../../data/index.ts';
import { useLanguage } from '../accounts/use-language.ts';

export function useNewsQuery() {
  return useApiQuery(listNews, { query: { language: useLanguage() } });
}

export function NewsPrefetcher() {
  useNewsQuery();
  return null;
}
