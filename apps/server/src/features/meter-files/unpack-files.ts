import { MAX_METER_FILE_BYTES } from '@home-energy/core/model/meter-file';
import { computeSum } from '@home-energy/core/numbers';
import { unzipSync, type UnzipFileInfo } from 'fflate';
import { MeterFileError } from './meter-file-error.ts';

const MAX_ARCHIVE_ENTRIES = 1000;
const TABLE_FILE_NAME = /^(?!__MACOSX\/).*\.(csv|tsv|txt|xlsx)$/i;

export function isZipArchive(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 0x03 && bytes[3] === 0x04;
}

/** Reads the central directory without unpacking anything. */
function listEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter: (entry) => {
      if (entries.push(entry) > MAX_ARCHIVE_ENTRIES) throw new MeterFileError('file-too-large');
      return false;
    },
  });
  return entries;
}

function assertUnpackedSize(files: Uint8Array[]): void {
  const byteCounts = files.flatMap((file) =>
    isZipArchive(file)
      ? listEntries(file).map((entry) => Math.max(entry.size, entry.originalSize))
      : file.length,
  );
  if (computeSum(byteCounts) > MAX_METER_FILE_BYTES) throw new MeterFileError('file-too-large');
}

/** The CSV files and workbooks in an archive, or else the file itself. */
export function unpackTableFiles(file: Uint8Array): Uint8Array[] {
  assertUnpackedSize([file]);
  if (!isZipArchive(file)) return [file];
  const isWorkbook = listEntries(file).some((entry) => entry.name === 'xl/workbook.xml');
  if (isWorkbook) return [file];

  const files = Object.values(
    unzipSync(file, { filter: ({ name }) => TABLE_FILE_NAME.test(name) }),
  );
  assertUnpackedSize(files);
  return files;
}
