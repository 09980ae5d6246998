import { expect, test } from 'vitest';
import { computeLivePower } from './live-power.ts';

test.each([
  ['load follows from grid and solar', { grid: -1500, solar: 2000 }, { loadW: 500, gridW: -1500 }],
  ['grid follows from load and solar', { load: 3000, solar: 500 }, { loadW: 3000, gridW: 2500 }],
  [
    'appliances are not added to a home meter',
    { grid: 900, appliance: 400 },
    { loadW: 900, isDeviceSum: false },
  ],
  [
    'appliances are summed without a home meter',
    { appliance: 400 },
    { loadW: 400, isDeviceSum: true },
  ],
  [
    'a silent solar meter makes the load unknown',
    { grid: 200, solar: null },
    { loadW: null, gridW: 200 },
  ],
  [
    "an inverter's night draw is not production",
    { grid: 200, solar: -4 },
    { loadW: 200, productionW: 0 },
  ],
])('%s', (_title, powerWByRole, expected) => {
  const meters = Object.entries(powerWByRole).map(([role, powerW]) => ({
    deviceId: role,
    role,
    powerW,
  }));
  expect(computeLivePower(meters)).toMatchObject(expected);
});

test('a meter without a role shows its watts and counts nowhere', () => {
  expect(computeLivePower([{ deviceId: 'clamp', role: null, powerW: 700 }])).toMatchObject({
    loadW: null,
    powerWByDeviceId: { clamp: 700 },
  });
});
