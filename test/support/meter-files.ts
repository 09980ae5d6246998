import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { confirmImport, listImports, previewImport } from '@home-energy/core/api/imports';
import { addDays } from '@home-energy/core/rules/time';
import { readMeterFile } from '@home-energy/server/features/meter-files/read-meter-file';
import type { ReadOptions } from '@home-energy/server/features/meter-files/read-series';
import { buildReport } from '@home-energy/server/features/meter-files/report';
import { waitUntil } from './wait-until.ts';

export function getSamplePath(fileName: string): string {
  return fileURLToPath(new URL(`../fixtures/meter-exports/${fileName}`, import.meta.url));
}

export function readSample(fileName: string): Buffer {
  return readFileSync(getSamplePath(fileName));
}

const totalsByFileName = JSON.parse(readSample('expected.json').toString());
const seriesByFileName = JSON.parse(readSample('expected-series.json').toString());

export const SAMPLE_FILE_NAMES = Object.keys(totalsByFileName);

export function getExpectedReport(fileName: string) {
  return { ...totalsByFileName[fileName], series: seriesByFileName[fileName] };
}

/** Bytes, or the lines of a text file. */
type FileContent = Uint8Array | string[];

export function toBytes(content: FileContent): Uint8Array {
  return Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
}

export async function parseFile(content: FileContent, options: Partial<ReadOptions> = {}) {
  const result = await readMeterFile(toBytes(content), { timezone: 'Europe/Paris', ...options });
  if (result.kind !== 'readings') throw new Error('content is a plain table: pass options.mapping');
  return result.file;
}

export async function readReport(content: FileContent, options: Partial<ReadOptions> = {}) {
  return buildReport(await parseFile(content, options), options.timezone ?? 'Europe/Paris');
}

/** One quantity's Wh, keyed by the UTC start of each hour, day or month, as `MM-DD HH`. */
export async function readWhByStart(
  content: FileContent,
  { field = 'importedWh', ...options }: Partial<ReadOptions> & { field?: string } = {},
) {
  const { series } = await readReport(content, options);
  return Object.fromEntries(
    Object.entries(series).map(([start, energy]) => [
      start.slice(5, 13).replace('T', ' '),
      energy[field],
    ]),
  );
}

/** EDF's file of daily totals, with the same figure for each day. */
export function buildDailyFile(firstDate: string, dayCount: number, kwhPerDay: number): string[] {
  const rows = Array.from({ length: dayCount }, (_, index) => {
    const [year, month, day] = addDays(firstDate, index).split('-');
    return `${day}/${month}/${year};${kwhPerDay};Réelle`;
  });
  return ['Date de consommation;Consommation (kWh);Nature de la donnée', ...rows.reverse()];
}

export function uploadFile({ owner, params }, content: FileContent, query = {}) {
  return owner.call(previewImport, { params, query, body: toBytes(content) });
}

/** Resolves to the newest import once it is no longer being stored. */
export function waitForImport({ owner, params }) {
  return waitUntil(async () => {
    const [newestImport] = await owner.call(listImports, { params });
    return newestImport.status === 'storing' ? undefined : newestImport;
  });
}

export async function importFile(home, content: FileContent, query = {}) {
  const { preview } = await uploadFile(home, content, query);
  await home.owner.call(confirmImport, { params: { ...home.params, importId: preview.id } });
  return waitForImport(home);
}
