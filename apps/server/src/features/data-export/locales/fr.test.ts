import { listCommands } from '@home-energy/core/api/commands';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { accountFileSchema, homeFileSchema } from '../file-schemas.ts';
import { OMITTED_KEYS } from '../readable-text.ts';
import { FRENCH_KEYS } from './fr-keys.ts';
import { FRENCH_VALUES } from './fr-values.ts';

function listKeys({ properties = {} }): string[] {
  return Object.keys(properties).filter((key) => !OMITTED_KEYS.has(key));
}

/** A JSON schema and all those within it. */
function listNodes(node) {
  const properties = listKeys(node).map((key) => node.properties[key]);
  const children = [properties, node.items, node.anyOf, node.oneOf, node.allOf].flat();
  return [node, ...children.filter(Boolean).flatMap(listNodes)];
}

const listSchemaNodes = (schema) => listNodes(z.toJSONSchema(schema, { unrepresentable: 'any' }));
const fileNodes = [accountFileSchema, homeFileSchema].flatMap(listSchemaNodes);

test('every field has a French label', () => {
  expect(fileNodes.flatMap(listKeys).filter((key) => !FRENCH_KEYS[key])).toEqual([]);
});

test('no field hides another of its object behind the same label', () => {
  const hasCollision = (keys) => new Set(keys.map((key) => FRENCH_KEYS[key])).size < keys.length;

  expect(fileNodes.map(listKeys).filter(hasCollision)).toEqual([]);
});

test('every enum member that is more than a letter has a French term', () => {
  const nodes = [...fileNodes, ...listSchemaNodes(listCommands.response)];
  const values = nodes.flatMap((node) => node.enum ?? node.const ?? []);

  expect(values.filter((value) => value.length > 1 && !FRENCH_VALUES[value])).toEqual([]);
});
