import { Command } from 'commander';
import { ArticleError } from '../features/news/article-error.ts';
import { readArticleFile, type Article } from '../features/news/article-file.ts';
import { deleteArticle, listArticles, publishArticle } from '../features/news/articles.ts';
import { runWithDatabase } from './with-database.ts';

export const newsCommand = new Command('news').description('Manage the articles of the News tab');

function readArticleOrExit(path: string): Article {
  try {
    return readArticleFile(path);
  } catch (error) {
    if (error instanceof ArticleError) return newsCommand.error(`${path}: ${error.message}`);
    throw error;
  }
}

newsCommand
  .command('publish')
  .description('Publish Markdown files with their images, replacing articles of the same name')
  .argument('<files...>')
  .action((paths: string[]) => {
    const articles = paths.map(readArticleOrExit);
    return runWithDatabase(async (db) => {
      for (const article of articles) {
        await publishArticle(db, article, Date.now());
        console.log(`Published ${article.name}: ${article.title}`);
      }
    });
  });

newsCommand
  .command('list')
  .description('List the articles, newest first')
  .action(() =>
    runWithDatabase(async (db) => {
      const articles = await listArticles(db);
      if (articles.length === 0) console.log('No article is published.');
      for (const { name, language, publishedAt, title } of articles) {
        console.log([name, language ?? 'all', publishedAt, title].join('\t'));
      }
    }),
  );

newsCommand
  .command('remove')
  .description('Remove an article and its images')
  .argument('<name>', 'as "news list" prints it')
  .action((name: string) =>
    runWithDatabase(async (db) => {
      if (!(await deleteArticle(db, name))) newsCommand.error(`No article is named "${name}"`);
      console.log(`Removed ${name}`);
    }),
  );
