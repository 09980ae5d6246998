import type { NewsItem } from '@home-energy/core/api/news';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/navigation.ts';
import { Button, Column, EmptyState, openLink, QueryView, Screen, Text } from '../../ui/index.ts';
import { ArticleBlock } from './article-block.tsx';
import { ArticleImage } from './article-image.tsx';
import { Byline } from './byline.tsx';
import { useNewsQuery } from './use-news.ts';

function SourceLink({ url }: { url: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t('news.readAtSource')}
        onPress={() => openLink(url)}
      />
      <Text variant="caption" color="secondary" align="center">
        {t('news.opensSite', { hostname: new URL(url).hostname })}
      </Text>
    </Column>
  );
}

function Article({ item }: { item: NewsItem }) {
  return (
    <>
      <Column gap="sm">
        <Text variant="title" role="heading">
          {item.title}
        </Text>
        <Byline item={item} />
      </Column>
      {item.cover && <ArticleImage image={item.cover} />}
      {item.body.map((block, index) => (
        <ArticleBlock key={index} block={block} />
      ))}
      {item.source && <SourceLink url={item.source.url} />}
    </>
  );
}

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const { t } = useTranslation();
  const newsQuery = useNewsQuery();
  const item = newsQuery.data?.find(({ id }) => id === route.params.itemId);
  return (
    <Screen>
      <QueryView query={newsQuery}>
        {() =>
          item ? (
            <Article item={item} />
          ) : (
            <EmptyState icon={Newspaper} title={t('news.gone')} message={t('news.goneHint')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
