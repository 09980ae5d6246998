import * as z from 'zod';
import { withErrorCode } from '../api/errors.ts';

export const MAX_NAME_LENGTH = 40;

// Control characters and lone surrogates, which PostgreSQL and mail headers cannot hold.
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;

const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

function countCharacters(text: string): number {
  return Array.from(text).length;
}

function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trim();
}

/** The name of a home, person, room, zone, device, scenario or automation. */
export const nameSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .refine(
    (name) => name !== '' && countCharacters(name) <= MAX_NAME_LENGTH,
    withErrorCode('name-length'),
  )
  .refine((name) => name.search(UNPRINTABLE_CHARACTERS) === -1, withErrorCode('name-characters'));

/** Names with equal keys are duplicates. Stored, because SQL's `lower` depends on the locale. */
export function toNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Puts "Shutter 2" before "Shutter 10", and "Étage" before "Garage". */
export function compareByName(first: { name: string }, second: { name: string }): number {
  return NAME_COLLATOR.compare(first.name, second.name);
}

/** Turns a gateway's label into a valid name, numbered if it is taken: "Shutter 2". */
export function createUniqueName(label: string, takenNameKeys: ReadonlySet<string>): string {
  const baseName = label.replace(UNPRINTABLE_CHARACTERS, ' ').trim().normalize('NFC') || '?';
  let name = truncateText(baseName, MAX_NAME_LENGTH);
  for (let number = 2; takenNameKeys.has(toNameKey(name)); number++) {
    const suffix = ` ${number}`;
    name = truncateText(baseName, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}
