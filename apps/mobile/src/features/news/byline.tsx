import type { NewsItem } from '@home-energy/core/api/news';
import { Text, useFormat } from '../../ui/index.ts';

export function Byline({ item: { source, publishedAt } }: { item: NewsItem }) {
  const date = useFormat().formatInstantDate(publishedAt);
  return (
    <Text variant="caption" color="secondary">
      {source ? `${source.name} · ${date}` : date}
    </Text>
  );
}
