import type { CsvFormat } from '../../meter-files/export-csv.ts';

/** All that depends on the language in a data download. */
export interface ArchiveLocale extends CsvFormat {
  fileNames: Record<'readme' | 'account' | 'home' | 'activity' | 'energy' | 'deviceEnergy', string>;
  /** For a home whose name has no letter or digit. */
  defaultDirectoryName: string;
  readmeText: string;
  /** Takes the name of a field in the API. */
  translateKey: (key: string) => string;
  /** Takes a boolean or a member of an enum. Any other text is returned as it is. */
  translateValue: (value: string | boolean) => string | boolean;
}
