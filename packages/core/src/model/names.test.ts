import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createUniqueName, nameSchema, toNameKey } from './names.ts';

test('a name is trimmed and composed', () => {
  expect(nameSchema.parse('  Se\u0301jour ')).toBe('Séjour');
});

test('a name is counted in characters, not UTF-16 units', () => {
  expect(nameSchema.safeParse('🏠'.repeat(40)).success).toBe(true);
});

test.each(['', '   ', 'a'.repeat(41), 'two\nlines', 'nul\0', '\ud800'])('refuses %j', (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});

test('a taken label gets the next free number', () => {
  expect(createUniqueName('Shutter', new Set(['shutter', 'shutter 2']))).toBe('Shutter 3');
});

test('any label yields valid, distinct names', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), (label) => {
      const firstName = createUniqueName(label, new Set());
      const secondName = createUniqueName(label, new Set([toNameKey(firstName)]));
      expect(nameSchema.parse(firstName)).toBe(firstName);
      expect(nameSchema.parse(secondName)).toBe(secondName);
      expect(toNameKey(secondName)).not.toBe(toNameKey(firstName));
    }),
  );
});
