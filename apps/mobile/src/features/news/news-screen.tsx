import type { NewsItem } from '@home-energy/core/api/news';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import {
  CacheNotice,
  Card,
  Column,
  EmptyState,
  ListScreen,
  QueryFallback,
  spacing,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { ArticleImage } from './article-image.tsx';
import { Byline } from './byline.tsx';
import { useNewsQuery } from './use-news.ts';

const COVER_ASPECT_RATIO = 2.4;

function getFirstParagraph({ body }: NewsItem): string | undefined {
  const [spans] = body.flatMap((block) => (block.type === 'paragraph' ? [block.spans] : []));
  return spans?.map(({ text }) => text).join('');
}

function NewsCard({ item }: { item: NewsItem }) {
  const navigation = useAppNavigation();
  const firstParagraph = getFirstParagraph(item);
  return (
    <Touchable
      onPress={() => navigation.navigate('Article', { itemId: item.id })}
      style={{ marginBottom: spacing.md }}
    >
      <Card>
        {item.cover && (
          <ArticleImage image={{ ...item.cover, alt: '', aspectRatio: COVER_ASPECT_RATIO }} />
        )}
        <Column gap="xs">
          <Text variant="heading">{item.title}</Text>
          {firstParagraph !== undefined && (
            <Text color="secondary" numberOfLines={2}>
              {firstParagraph}
            </Text>
          )}
          <Byline item={item} />
        </Column>
      </Card>
    </Touchable>
  );
}

export function NewsScreen() {
  const { t } = useTranslation();
  const newsQuery = useNewsQuery();
  return (
    <ListScreen
      data={newsQuery.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <NewsCard item={item} />}
      header={<CacheNotice query={newsQuery} />}
      empty={
        newsQuery.data ? (
          <EmptyState icon={Newspaper} title={t('news.empty')} message={t('news.emptyHint')} />
        ) : (
          <QueryFallback query={newsQuery} />
        )
      }
    />
  );
}
