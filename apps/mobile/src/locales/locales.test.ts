import { expect, test } from 'vitest';
import type { Messages } from './define-locale.ts';
import { chooseLanguage, chooseLocale } from './i18n.ts';
import * as locales from './index.ts';

/** Replaces each message by its sorted placeholders. A singular may spell out `count`. */
function extractPlaceholders(messages: Messages | string): unknown {
  if (typeof messages === 'string') {
    return [...new Set(messages.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();
  }
  const entries = Object.entries(messages);
  return Object.fromEntries(entries.map(([key, value]) => [key, extractPlaceholders(value)]));
}

test.each(Object.entries(locales))(
  '%s has the same keys and placeholders in French',
  (_name, { en, fr }) => {
    expect(extractPlaceholders(fr)).toEqual(extractPlaceholders(en));
  },
);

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
