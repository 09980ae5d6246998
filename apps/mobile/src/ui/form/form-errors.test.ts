import { nameSchema } from '@home-energy/core/model/names';
import { describe, expect, test } from 'vitest';
import * as z from 'zod';
import { initI18n } from '../../locales/i18n.ts';
import { FORM_ERROR_KEY, toSubmitErrors, validateValues } from './form-errors.ts';

initI18n('en');

describe('validateValues', () => {
  test.each([
    [null, 'This is required.'],
    [NaN, 'Enter a number, such as 12.5.'],
    [10.5, 'Enter a whole number.'],
    [9, 'Enter 10 or more.'],
    [2001, 'Enter 2000 or less.'],
  ])('explains why %s is refused', (areaM2, expected) => {
    const schema = z.object({ areaM2: z.int().min(10).max(2000) });
    expect(validateValues(schema, { areaM2 })).toEqual({ areaM2: expected });
  });

  test('nests an error at its path', () => {
    const schema = z.object({ rooms: z.array(z.object({ name: nameSchema })) });
    expect(validateValues(schema, { rooms: [{ name: 'Hall' }, { name: ' ' }] })).toEqual({
      rooms: [undefined, { name: 'Enter a name of 1 to 40 characters.' }],
    });
  });
});

describe('toSubmitErrors', () => {
  const failure = {
    code: 'name-taken',
    message: '',
    fields: [{ path: 'name', code: 'name-taken' }],
  };

  test('puts a server error at its field', () => {
    expect(toSubmitErrors(failure, { name: 'Hall' })).toEqual({
      name: 'This name is already in use.',
    });
  });

  test('puts the error of an unknown field on the form', () => {
    expect(toSubmitErrors(failure, {})).toEqual({
      [FORM_ERROR_KEY]: 'This name is already in use.',
    });
  });
});
