import { CHALLENGE_TEXTS } from '@home-energy/server/features/accounts/challenge-mails';
import { ALERT_TEXTS } from '@home-energy/server/features/alerts/alert-mails';
import { MEMBER_TEXT_BUILDERS } from '@home-energy/server/features/people/member-mails';
import { OFFER_TEXT_BUILDERS } from '@home-energy/server/features/people/offer-mails';
import { describe, expect, test } from 'vitest';
import type { Messages } from '../apps/mobile/src/locales/define-locale.ts';
import * as locales from '../apps/mobile/src/locales/index.ts';

/** The names of products and companies. */
const UNTRANSLATED_KEYS = [
  'accounts.appName',
  'imports.supported.utilitiesExamples',
  'imports.supported.monitorsExamples',
];
const THREE_WORDS = /\p{L}+\W+\p{L}+\s\p{L}+/u;

function collectAppTexts(language: string) {
  const entries = Object.entries(locales).map(([name, locale]) => [name, locale[language]]);
  return Object.fromEntries(entries);
}

function collectMailTexts(language: string) {
  const values = { homeName: '{{homeName}}', ownerName: '{{ownerName}}', email: '{{email}}' };
  return {
    challenge: CHALLENGE_TEXTS[language],
    hubOffline: ALERT_TEXTS[language].describeHubOffline(values.homeName),
    keepOnOff: ALERT_TEXTS[language].describeKeepOnOff(values.homeName, '{{deviceName}}'),
    member: MEMBER_TEXT_BUILDERS[language](values.homeName),
    offer: OFFER_TEXT_BUILDERS[language](values),
  };
}

/** Returns each message under its dotted key. */
function flattenMessages(messages: Messages, prefix = ''): Record<string, string> {
  const parts = Object.entries(messages).map(([key, value]) =>
    typeof value === 'string'
      ? { [prefix + key]: value }
      : flattenMessages(value, `${prefix}${key}.`),
  );
  return Object.assign({}, ...parts);
}

/** A singular may spell out its count. */
function listPlaceholders(key: string, message: string): string[] {
  const placeholders = new Set(message.match(/{{.+?}}/g));
  if (key.endsWith('_one')) placeholders.delete('{{count}}');
  return [...placeholders].sort();
}

describe.each([
  ['app', collectAppTexts],
  ['mails', collectMailTexts],
])('the %s', (_name, collectTexts) => {
  const english = flattenMessages(collectTexts('en'));
  const french = flattenMessages(collectTexts('fr'));
  const keys = Object.keys(english);

  test('French has the same keys as English', () => {
    expect(Object.keys(french).sort()).toEqual(keys.toSorted());
  });

  test('no French message is empty', () => {
    expect(keys.filter((key) => french[key] === '')).toEqual([]);
  });

  test('no English phrase is left untranslated', () => {
    const copiedKeys = keys.filter(
      (key) =>
        french[key] === english[key] && THREE_WORDS.test(english[key].replace(/{{.+?}}/g, '')),
    );

    expect(copiedKeys.filter((key) => !UNTRANSLATED_KEYS.includes(key))).toEqual([]);
  });

  test('French has the same placeholders as English', () => {
    for (const key of keys) {
      expect(listPlaceholders(key, french[key]), key).toEqual(listPlaceholders(key, english[key]));
    }
  });
});

test.each(['en', 'fr'])('a counted message has a singular and a plural in %s', (language) => {
  const messages = flattenMessages(collectAppTexts(language));
  const expectedKeys = Object.keys(messages)
    .filter((key) => /_(one|other)$/.test(key) || messages[key].includes('{{count}}'))
    .map((key) => key.replace(/_(one|other)$/, ''))
    .flatMap((stem) => [`${stem}_one`, `${stem}_other`]);

  expect(expectedKeys.filter((key) => !(key in messages))).toEqual([]);
});
