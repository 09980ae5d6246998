import { readFile, stat } from 'node:fs/promises';
import {
  columnMappingSchema,
  DATE_ORDERS,
  MAX_METER_FILE_BYTES,
  QUANTITIES,
} from '@home-energy/core/model/meter-file';
import { parseJson } from '@home-energy/core/parse-json';
import { simpleTariffSchema } from '@home-energy/core/rules/tariff/tariff';
import { isValidTimezone } from '@home-energy/core/rules/time';
import { Command, InvalidArgumentError, Option } from 'commander';
import { MeterFileError } from '../features/meter-files/meter-file-error.ts';
import { readMeterFile } from '../features/meter-files/read-meter-file.ts';
import type { ReadOptions } from '../features/meter-files/read-series.ts';
import { buildReport } from '../features/meter-files/report.ts';

interface CommandOptions extends ReadOptions {
  /** A path. */
  tariff?: string;
}

function parseTimezone(timezone: string): string {
  if (!isValidTimezone(timezone)) throw new InvalidArgumentError('It is not an IANA time zone.');
  return timezone;
}

function parseMapping(text: string) {
  const result = parseJson(columnMappingSchema, text);
  if (!result.ok) throw new InvalidArgumentError(result.error);
  return result.value;
}

async function readTariff(path: string) {
  const result = parseJson(simpleTariffSchema, new TextDecoder().decode(await readFile(path)));
  if (!result.ok) throw new Error(`--tariff ${path} is invalid: ${result.error}`);
  return result.value;
}

async function printReport(path: string, options: CommandOptions): Promise<void> {
  const tariff = options.tariff === undefined ? undefined : await readTariff(options.tariff);
  if ((await stat(path)).size > MAX_METER_FILE_BYTES) throw new MeterFileError('file-too-large');

  const result = await readMeterFile(await readFile(path), options);
  if (result.kind === 'plain-table') {
    const { unit = 'kWh', ...columns } = result.table.suggestedMapping;
    const mapping = JSON.stringify({ ...columns, unit });
    throw new Error(
      `The header matches no known layout. Check the columns and unit, and pass --mapping '${mapping}'`,
    );
  }
  const { assumedDateOrder } = result.file;
  if (assumedDateOrder && !options.dateOrder) {
    console.warn(`warning: Ambiguous dates were read as ${assumedDateOrder}. See --date-order.`);
  }
  console.log(JSON.stringify(buildReport(result.file, options.timezone, tariff), null, 2));
}

export const readMeterFileCommand = new Command('read-meter-file')
  .description('Print as JSON the totals and hours that an import would read from a file')
  .argument('<file>', 'a CSV, XLSX or ZIP file')
  .requiredOption('--timezone <zone>', "the home's IANA time zone", parseTimezone)
  .option('--tariff <file>', 'a JSON file with the tariff at which to compute the cost')
  .addOption(new Option('--date-order <order>', 'for ambiguous dates').choices(DATE_ORDERS))
  .addOption(new Option('--quantity <name>', 'if the file does not say').choices(QUANTITIES))
  .option('--mapping <json>', 'the columns and unit of a plain table', parseMapping)
  .action((path: string, options: CommandOptions, command: Command) =>
    printReport(path, options).catch((error: Error) => command.error(`error: ${error.message}`)),
  );
