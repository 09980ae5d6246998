import type { Random } from '../../support/random.ts';
import { CORRUPT_VALUES, NUMBERS, STRINGS } from './sample-values.ts';

const MAX_EXTRA_ITEMS = 2;

export interface GeneratorContext {
  random: Random;
  /** The chance of each value to ignore its schema. */
  corruptionPct: number;
  /** The chance of each value to be an extreme one, although a usual one is known. */
  extremePct: number;
  /** Values that get a field past the checks that its schema does not state. */
  usualValuesByField: Record<string, unknown[]>;
  pickId(fieldName: string): string;
}

function matchesStringSchema(schema, text: string): boolean {
  const { pattern = '', minLength = 0, maxLength = Infinity, allOf = [] } = schema;
  return (
    new RegExp(pattern, 'u').test(text) &&
    text.length >= minLength &&
    text.length <= maxLength &&
    allOf.every((part) => matchesStringSchema(part, text))
  );
}

function listNumbers({ type, minimum = -Number.MAX_VALUE, maximum = Number.MAX_VALUE }) {
  return [minimum, maximum, ...NUMBERS].filter(
    (value) =>
      value >= minimum && value <= maximum && (type === 'number' || Number.isInteger(value)),
  );
}

function generateObject(schema, context: GeneratorContext) {
  const { properties = {}, required = [], additionalProperties } = schema;
  const names = [...new Set([...Object.keys(properties), ...required])].filter(
    (name) => required.includes(name) || context.random.drawChance(50),
  );
  return Object.fromEntries(
    names.map((name) => [
      name,
      generateValue(properties[name] ?? additionalProperties, context, name),
    ]),
  );
}

/** A value near the edges of a JSON Schema, on either side of them. */
export function generateValue(schema, context: GeneratorContext, fieldName = ''): unknown {
  const { pickItem, drawChance, drawInteger } = context.random;
  if (drawChance(context.corruptionPct)) return pickItem(CORRUPT_VALUES);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return generateValue(pickItem(alternatives), context, fieldName);
  if (schema.allOf && !schema.type) {
    return Object.assign({}, ...schema.allOf.map((part) => generateValue(part, context)));
  }
  const usualValues = context.usualValuesByField[fieldName];
  if (usualValues && !drawChance(context.extremePct)) return pickItem(usualValues);
  if ('const' in schema) return schema.const;
  if (schema.enum) return pickItem(schema.enum);
  if (schema.format === 'uuid') return context.pickId(fieldName);

  switch (pickItem([schema.type].flat())) {
    case 'object':
      return generateObject(schema, context);
    case 'array': {
      const length = (schema.minItems ?? 0) + drawInteger(0, MAX_EXTRA_ITEMS);
      return Array.from({ length }, () => generateValue(schema.items, context, fieldName));
    }
    case 'string':
      return pickItem(STRINGS.filter((text) => matchesStringSchema(schema, text)));
    case 'number':
    case 'integer':
      return pickItem(listNumbers(schema));
    case 'boolean':
      return drawChance(50);
    case 'null':
      return null;
    default:
      throw new Error(`No generator for field "${fieldName}": ${JSON.stringify(schema)}`);
  }
}
