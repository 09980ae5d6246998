import * as z from 'zod';
import { withErrorCode } from '../api/errors.ts';

export const LANGUAGES = ['en', 'fr'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Lower case, because ids are also compared as strings and used in bus subjects. */
export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime();
export const localDateSchema = z.iso.date();
/** Both dates are included. */
export const dateSpanSchema = z.object({ firstDate: localDateSchema, lastDate: localDateSchema });
export type DateSpan = z.infer<typeof dateSpanSchema>;
export const localTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });
export const weekdaySchema = z.int().min(1).max(7);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, withErrorCode('invalid-email'))
  .regex(z.regexes.email, withErrorCode('invalid-email'));

/** A request body that is a file, sent as `application/octet-stream`. */
export const fileBytesSchema = z.instanceof(Uint8Array).meta({ type: 'string', format: 'binary' });
