/** Each string schema draws from those that match its patterns and lengths. */
export const STRINGS = [
  ...['', ' ', 'Kitchen', 'é'.normalize('NFD'), '🏠', 'İ'.repeat(40), 'x'.repeat(200)],
  ...['a\u0000b', 'a\ud800b', 'a\r\nb', '\u202e', '\'"\\%_', '<b>', '=1+1', '$1', '{}', 'null'],
  ...['__proto__', 'constructor', '../..', 'x'.repeat(5000)],
  ...['0', '-1', '123456', '0-0', '9999999999999-999999999999999'],
  ...['00:00', '02:30', '06:00', '22:00', '23:59', '24:00'],
  ...['0000-01-01', '0001-01-01', '1969-12-31', '2000-01-01', '2099-12-31', '2199-12-31'],
  ...['2026-10-25', '2026-12-10', '2027-01-12', '2027-02-30', '2027-03-28', '9999-12-31'],
  ...['0000-01-01T00:00:00Z', '2027-01-12T07:00:00Z', '2027-01-12T07:00:00.123456789Z'],
  ...['2000-01-01T00:00:00Z', '9999-12-31T23:00:00Z'],
  ...['EUR', 'XXX', 'FR', "o'neil+1@example.com", `${'x'.repeat(240)}@example.com`],
];

export const NUMBERS = [
  -1,
  0,
  1e-9,
  0.2,
  1,
  2,
  7,
  20,
  20.5,
  100,
  2000,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
];

const DEEP_ARRAY = Array.from({ length: 500 }).reduce((inner) => [inner], []);

/** What replaces a value regardless of its schema. */
export const CORRUPT_VALUES = [
  ...[undefined, null, true, [], [null], {}, { length: 1e9 }, { toString: null }, DEEP_ARRAY],
  ...['', 'a\u0000b', 'a\ud800b', 'x'.repeat(5000), '1', '2027-02-30', '__proto__'],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, -1e308],
];
