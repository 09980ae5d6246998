import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { readSettings } from '@home-energy/hub/settings';
import { expect, it } from 'vitest';
import { createTemporaryDirectory } from '../support/temporary-files.ts';

const VALID_TEXT = `serverUrl: https://home.example.org
serial: HUB-1
secret: top-secret
gateways:
  - type: zigbee2mqtt
    host: localhost
`;

function writeSettings(text: string | Buffer): string {
  const path = join(createTemporaryDirectory(), 'hub.yaml');
  writeFileSync(path, text);
  return path;
}

it('fills in defaults, with paths relative to the settings file', () => {
  const path = writeSettings(VALID_TEXT);

  expect(readSettings(path)).toMatchObject({
    stateDirectory: join(dirname(path), 'hub-state'),
    logLevel: 'info',
    gateways: [{ id: 'zigbee2mqtt', settings: { port: 1883, baseTopic: 'zigbee2mqtt' } }],
  });
});

it.each([
  ['a byte-order mark and Windows line ends', `\uFEFF${VALID_TEXT.replaceAll('\n', '\r\n')}`],
  ['UTF-16', Buffer.from(`\uFEFF${VALID_TEXT}`, 'utf16le')],
  ["a type in the product's own spelling", VALID_TEXT.replace('zigbee2mqtt', 'Zigbee2MQTT')],
  ['an optional setting left empty', `authorityFile:\n${VALID_TEXT}    password:\n`],
  ['a port in quotes', `${VALID_TEXT}    port: "1883"\n`],
])('reads %s like a clean file', (_variant, text) => {
  const { stateDirectory, ...expectedSettings } = readSettings(writeSettings(VALID_TEXT));

  expect(readSettings(writeSettings(text))).toMatchObject(expectedSettings);
});

it('keeps an unquoted numeric password as it was typed', () => {
  const { gateways } = readSettings(writeSettings(`${VALID_TEXT}    password: 012345\n`));

  expect(gateways[0].settings.password).toBe('012345');
});

it.each([
  ['an empty file', '', /Expected a value\n.*at serial/],
  ['clear text', VALID_TEXT.replace('https', 'http'), /Expected https.*\n.*at serverUrl/],
  ['a bare host name', VALID_TEXT.replace('https://', ''), /such as https:.*\n.*at serverUrl/],
  ['a misspelt setting', `${VALID_TEXT}    pasword: x\n`, /"pasword"\n.*at gateways\[0\]/],
  ['a missing host', VALID_TEXT.replace('host: localhost', ''), /at gateways\[0\]\.host/],
  ['an unknown type', VALID_TEXT.replace('zigbee2mqtt', 'zwave'), /one of: zigbee2mqtt, overkiz/],
  ['a repeated id', `${VALID_TEXT}  - { type: zigbee2mqtt, host: attic }\n`, /same "id"/],
  ['a missing authority file', `authorityFile: ca.pem\n${VALID_TEXT}`, /at authorityFile/],
])('names the cause for %s', (_mistake, text, expectedMessage) => {
  expect(() => readSettings(writeSettings(text))).toThrow(expectedMessage);
});

it.each(['123456789012', '1234 5678 9012'])('reads the Overkiz PIN %s', (pin) => {
  const entry = `  - { type: overkiz, pin: ${pin}, token: abc, authorityFile: ca.crt }\n`;

  const { gateways } = readSettings(writeSettings(VALID_TEXT + entry));

  expect(gateways[1].settings.pin).toBe('1234-5678-9012');
});

it('says what to do about a missing file', () => {
  expect(() => readSettings(join(createTemporaryDirectory(), 'hub.yaml'))).toThrow('--settings');
});

it.each(['top-secret: x', '*top-secret', '!top-secret', '@top-secret'])(
  'asks for quotes around %s without printing it',
  (secret) => {
    const path = writeSettings(VALID_TEXT.replace('top-secret', secret));

    expect(() => readSettings(path)).toThrow(/at line 3.*quotes/);
    expect(() => readSettings(path)).not.toThrow('top-secret');
  },
);
