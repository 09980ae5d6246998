import { defineLocale } from '../../locales/define-locale.ts';

export const news = defineLocale({
  en: {
    title: 'News',
    article: 'Article',
    empty: 'No news yet',
    emptyHint: 'Advice and announcements will appear here, and stay readable offline.',
    gone: 'This article is no longer available',
    goneHint: 'Go back to see the latest news.',
    readAtSource: 'Read the full article',
    opensSite: 'Opens {{hostname}} in your browser',
  },
  fr: {
    title: 'Actualités',
    article: 'Article',
    empty: 'Aucune actualité',
    emptyHint: 'Les conseils et les annonces paraîtront ici, et resteront lisibles hors ligne.',
    gone: 'Cet article n’est plus disponible',
    goneHint: 'Revenez en arrière pour voir les dernières actualités.',
    readAtSource: 'Lire l’article complet',
    opensSite: 'Ouvre {{hostname}} dans votre navigateur',
  },
});
