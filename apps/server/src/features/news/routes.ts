import * as api from '@home-energy/core/api/news';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { getImageUrl, listNews } from './queries.ts';

export function registerNewsRoutes(router: Router, { db, clock }: Runtime) {
  router.handle(api.listNews, ({ query }) => listNews(db, query.language, clock.nowMs()));

  router.handle(api.getNewsImage, async ({ params, reply }) => {
    const imageUrl = await getImageUrl(db, params.imageId);
    // A corrected image gets a new id, so a response never changes.
    reply.header('cache-control', 'private, max-age=31536000, immutable');
    return { imageUrl };
  });
}
