import { expect, test } from 'vitest';
import { chooseLanguage, chooseLocale } from './i18n.ts';

test.each([
  [['de-CH', 'fr-CH', 'en-GB'], 'fr'],
  [['ja-JP'], 'en'],
])('the system languages %j select %s', (systemTags, expected) => {
  expect(chooseLanguage(systemTags)).toBe(expected);
});

test.each([
  [['fr-FR', 'en-GB'], 'en-GB'],
  [['fr-FR'], 'en'],
])('English on a system with %j is formatted as %s', (systemTags, expected) => {
  expect(chooseLocale('en', systemTags)).toBe(expected);
});
