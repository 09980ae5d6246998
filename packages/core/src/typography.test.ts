import { expect, test } from 'vitest';
import { addNoBreakSpaces } from './typography.ts';

test.each([
  'Supprimer «~{{name}}~»~?',
  'En pause~: 15~% de moins, soit 1~000~€',
  '{{value}}~min',
  '16~A font 3~680~W.',
  '{{device}} s’allume',
  '2 séries, https://example.com: 3 hours',
])('only the spaces marked ~ in "%s" become no-break spaces', (markedText) => {
  const text = markedText.replaceAll('~', ' ');

  expect(addNoBreakSpaces(text)).toBe(markedText.replaceAll('~', '\u00a0'));
});
