import Newspaper from 'lucide-react-native/icons/newspaper';
import type { Feature } from '../../app/navigation.ts';
import { ArticleScreen } from './article-screen.tsx';
import { NewsScreen } from './news-screen.tsx';
import { NewsPrefetcher } from './use-news.ts';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    Article: { itemId: string };
  }
}

export const newsFeature: Feature = {
  tab: {
    name: 'News',
    component: NewsScreen,
    title: 'news.title',
    icon: Newspaper,
    path: 'news',
    access: 'home.view',
    Prefetcher: NewsPrefetcher,
  },
  screens: {
    Article: {
      component: ArticleScreen,
      title: 'news.article',
      path: 'news/:itemId',
      access: 'signed-in',
    },
  },
};
