import * as api from '@home-energy/core/api/news';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { getImageUrl, listNews } from './queries.ts';

export function registerNewsRoutes(router: Router, { db, clock }: Runtime) {
  router.handle(api.listNews, ({ query }) => listNews(db, query.language, clock.nowMs()));

  router.handle(api.getNewsImage, async ({ params }) => ({
    imageUrl: await getImageUrl(db, params.imageId),
  }));
}
