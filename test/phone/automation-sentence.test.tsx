import { getFixedT } from 'i18next';
import { CONDITION_DEFINITIONS } from '../../apps/mobile/src/features/automations/condition-definitions.tsx';
import { DEFAULT_PREDICATES } from '../../apps/mobile/src/features/automations/editor/device-state-fields.tsx';
import { buildSentence } from '../../apps/mobile/src/features/automations/sentence/build-sentence.ts';
import { TRIGGER_DEFINITIONS } from '../../apps/mobile/src/features/automations/triggers/trigger-definitions.ts';
import { initI18n } from '../../apps/mobile/src/locales/i18n.ts';
import { createFormatters } from '../../apps/mobile/src/ui/formatters.ts';

const LAMP_ID = '5b0c3f0e-6c1d-4a5e-9f3b-2d7a8c9e1f40';
const FAN_ID = '9d2e7a41-0b6f-4c38-8a15-f3c4d5e6a7b8';
const LOCALES = { en: 'en-GB', fr: 'fr-FR' };

initI18n('en');

function renderSentence(fields: object, language = 'en') {
  const t = getFixedT(language);
  const context = {
    t,
    format: createFormatters(LOCALES[language], 'Europe/Paris', t),
    getDeviceName: (id) => (id === LAMP_ID ? 'Lamp' : 'Fan'),
    getScenarioName: () => 'Evening',
  };
  const rule = {
    trigger: TRIGGER_DEFINITIONS.time.defaultValue,
    conditions: [],
    actions: [{ deviceId: LAMP_ID, command: 'on', delaySec: 0 }],
    ...fields,
  };
  const clauses = buildSentence(rule, context).map(({ keyword, text }) => `${keyword} ${text}`);
  return clauses.join(' ').replace(/\s/g, ' ');
}

test.each([
  [
    'en',
    'When it is 30 min before sunset (not after 21:00) on weekdays, if Fan is on and you are not away, then launch “Evening”.',
  ],
  [
    'fr',
    'Quand le soleil se couche dans 30 min (pas après 21:00) en semaine, si « Fan » est en marche et aucune absence n’est en cours, alors lancer « Evening ».',
  ],
])('a rule reads as one sentence in %s', (language, expected) => {
  const rule = {
    trigger: {
      ...TRIGGER_DEFINITIONS.sun.defaultValue,
      offsetMin: -30,
      notAfter: '21:00',
      days: [1, 2, 3, 4, 5],
    },
    conditions: [
      { ...CONDITION_DEFINITIONS.device.defaultValue, deviceId: FAN_ID },
      CONDITION_DEFINITIONS.away.defaultValue,
    ],
    scenarioId: 'evening',
  };

  expect(renderSentence(rule, language)).toBe(expected);
});

test('a threshold with a hold time reads as a state', () => {
  expect(renderSentence({ trigger: TRIGGER_DEFINITIONS.solar.defaultValue })).toContain(
    'When solar production is above 2,000 W for 1 min,',
  );
});

test('simultaneous equal commands share a verb, and a delay separates them', () => {
  const actions = [
    { deviceId: LAMP_ID, command: 'off', delaySec: 0 },
    { deviceId: FAN_ID, command: 'off', value: null, delaySec: 0 },
    { deviceId: FAN_ID, command: 'off', delaySec: 90 },
  ];

  expect(renderSentence({ actions })).toContain(
    'then turn off Lamp and Fan, wait 1 min 30 s and turn off Fan.',
  );
});

test('the incomplete parts of a draft become placeholders', () => {
  const draft = {
    trigger: { ...TRIGGER_DEFINITIONS.time.defaultValue, time: '' },
    conditions: [CONDITION_DEFINITIONS.device.defaultValue],
    actions: [],
  };

  expect(renderSentence(draft)).toBe('When …, if …, then …');
});

test.each(['en', 'fr'])('every condition is fully interpolated in %s', (language) => {
  const conditions = [
    ...Object.values(CONDITION_DEFINITIONS).map(({ defaultValue }) => defaultValue),
    ...Object.values(DEFAULT_PREDICATES).map((state) => ({ type: 'device', state })),
  ].map((condition) => ({ ...condition, deviceId: FAN_ID }));

  expect(renderSentence({ conditions }, language)).not.toMatch(/{{|…|sentence\./);
});

test.each(['en', 'fr'])('every trigger is fully interpolated in %s', (language) => {
  for (const { defaultValue } of Object.values(TRIGGER_DEFINITIONS)) {
    const trigger = { ...defaultValue, deviceId: FAN_ID };

    expect(renderSentence({ trigger }, language)).not.toMatch(/{{|…|sentence\./);
  }
});
