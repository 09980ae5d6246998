import * as z from 'zod';
import { defineEndpoint } from './endpoint.ts';

export const exportAccountData = defineEndpoint({
  method: 'POST',
  path: '/account/export',
  summary: 'Build a ZIP archive of the account, and of what the caller may see of each home',
  access: 'signed-in',
  response: z.object({ fileName: z.string(), zipBase64: z.string() }),
});
