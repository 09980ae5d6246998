import { expect, test } from 'vitest';
import { parseServerUrl } from './server-url.ts';

test.each([
  [' Home.Example.com ', 'https://home.example.com'],
  ['home.example.com:8443', 'https://home.example.com:8443'],
  ['https://home.example.com/dashboard', 'https://home.example.com'],
  ['http://localhost:3000/', 'http://localhost:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('a release build reads "%s" as %s', (text, url) => {
  expect(parseServerUrl(text, false)).toEqual({ ok: true, url });
});

test.each(['http://home.example.com', 'http://192.0.2.1', 'http://127.0.0.1.example.com'])(
  'a release build refuses clear text to %s',
  (text) => {
    expect(parseServerUrl(text, false)).toEqual({ ok: false, error: 'cleartext' });
  },
);

test('a development build accepts clear text to any host', () => {
  expect(parseServerUrl('http://192.0.2.1:3000', true)).toMatchObject({ ok: true });
});

test.each(['', 'my home', 'ftp://example.com', 'alex@example.com'])('"%s" is invalid', (text) => {
  expect(parseServerUrl(text, true)).toEqual({ ok: false, error: 'invalid' });
});
