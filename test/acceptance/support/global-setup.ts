import { exportWeb } from '../../../scripts/export-web.ts';

/** Every test's server serves this one export. */
export default async function exportWebOnce(): Promise<void> {
  await exportWeb();
}
