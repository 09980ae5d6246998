import { existsSync, readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { isAlias, isScalar, LineCounter, parseDocument, visit, type Document } from 'yaml';
import * as z from 'zod';
import { GATEWAY_TYPES } from './drivers/gateway-types.ts';
import { createExistingPathSchema, createPathSchema } from './drivers/shared/schemas.ts';
import { isSecureServerUrl } from './link/socket-url.ts';

const MAX_GATEWAY_COUNT = 50;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;

const gatewayEntrySchema = z.looseObject({
  type: z.string().trim().toLowerCase(),
  id: z
    .string()
    .regex(/^[\p{L}\p{N} _-]{1,40}$/u, 'Expected up to 40 letters, digits, spaces, "-" or "_"')
    .optional(),
});

function createGatewaySchema(settingsDirectory: string) {
  return gatewayEntrySchema.transform(({ type, id = type, ...entry }, context) => {
    const gatewayType = Object.hasOwn(GATEWAY_TYPES, type) ? GATEWAY_TYPES[type] : undefined;
    if (!gatewayType) {
      const message = `Expected one of: ${Object.keys(GATEWAY_TYPES).join(', ')}`;
      context.addIssue({ code: 'custom', path: ['type'], message });
      return z.NEVER;
    }
    const schema = gatewayType.createSettingsSchema(settingsDirectory);
    const result = schema.safeParse(entry, { error: describeMissingValue });
    for (const issue of result.error?.issues ?? []) context.addIssue({ ...issue });
    return { id, gatewayType, settings: result.data };
  });
}

function createSettingsSchema(settingsDirectory: string) {
  return z.strictObject({
    serverUrl: z
      .url({
        protocol: /^https?$/,
        abort: true,
        error: 'Expected an address such as https://home.example.org',
      })
      .refine(isSecureServerUrl, 'Expected https: clear text is allowed only to localhost'),
    serial: z.string().trim().min(1),
    secret: z.string().trim().min(1),
    authorityFile: createExistingPathSchema(settingsDirectory).optional(),
    stateDirectory: createPathSchema(settingsDirectory).prefault('hub-state'),
    logLevel: z.string().toLowerCase().pipe(z.enum(LOG_LEVELS)).default('info'),
    gateways: z
      .array(createGatewaySchema(settingsDirectory))
      .max(MAX_GATEWAY_COUNT)
      .refine(
        (gateways) => new Set(gateways.map(({ id }) => id)).size === gateways.length,
        'Two gateways have the same "id", which defaults to the type. Give each its own.',
      )
      .default([]),
  });
}

export type HubSettings = z.output<ReturnType<typeof createSettingsSchema>>;
export type GatewaySettings = HubSettings['gateways'][number];

function describeMissingValue({ input }: { input?: unknown }): string | undefined {
  return input === undefined ? 'Expected a value' : undefined;
}

function parseYaml(path: string): Document {
  if (!existsSync(path)) {
    throw new Error(`${resolve(path)} does not exist. Create it, or name another with --settings.`);
  }
  const lineCounter = new LineCounter();
  const document = parseDocument(legacyHookDecode(readFileSync(path)), { lineCounter });
  // The parser's own messages can quote a secret, so only their codes are shown.
  function createSyntaxError(offset: number, code: string) {
    return new Error(
      `${path} is not valid YAML at line ${lineCounter.linePos(offset).line} (${code}). ` +
        'Indent with spaces, and put single quotes around a value that holds punctuation.',
    );
  }

  const [error] = [...document.errors, ...document.warnings];
  if (error) throw createSyntaxError(error.pos[0], error.code);
  visit(document, (_key, node) => {
    if (isAlias(node) && !node.resolve(document)) {
      throw createSyntaxError(node.range?.[0] ?? 0, 'BAD_ALIAS');
    }
  });
  return document;
}

/** Reads `password: 012345` as text, `port: "1883"` as a number, and an empty value as absent. */
function correctScalarTypes(document: Document, issues: z.core.$ZodIssue[]) {
  for (const issue of issues) {
    const node = document.getIn(issue.path, true);
    if (issue.code !== 'invalid_type' || !isScalar(node)) continue;
    if (node.value === null) document.deleteIn(issue.path);
    else if (issue.expected === 'string') node.value = node.source;
    else if (issue.expected === 'number') node.value = Number(node.source);
  }
}

/** Throws an error whose message names every setting to fix. */
export function readSettings(path: string): HubSettings {
  const schema = createSettingsSchema(dirname(path));
  const document = parseYaml(path);
  correctScalarTypes(document, schema.safeParse(document.toJS()).error?.issues ?? []);
  const result = schema.safeParse(document.toJS() ?? {}, { error: describeMissingValue });
  if (result.success) return result.data;
  throw new Error(`${path} has invalid settings:\n${z.prettifyError(result.error)}`);
}

export function readAuthority({ authorityFile }: HubSettings): string | undefined {
  return authorityFile && readFileSync(authorityFile, 'utf8');
}
