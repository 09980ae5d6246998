import * as z from 'zod';

export type JsonParseResult<Value> = { ok: true; value: Value } | { ok: false; error: string };

/** Parses and validates untrusted JSON text without throwing. */
export function parseJson<Schema extends z.ZodType>(
  schema: Schema,
  text: string,
): JsonParseResult<z.output<Schema>> {
  try {
    return { ok: true, value: schema.parse(JSON.parse(text)) };
  } catch (error) {
    // A SyntaxError quotes its input, which must not reach a log.
    return {
      ok: false,
      error: error instanceof z.ZodError ? z.prettifyError(error) : 'Invalid JSON',
    };
  }
}
