import { expect, test } from 'vitest';
import { computePowerFlows } from './power-flows.ts';

test.each([
  ['a measured export', [1200, 3000, -1800], [0, 1200, 1800]],
  ['solar that covers part of the load', [1200, 500, 700], [700, 500, 0]],
  ['a home without a grid meter', [1200, 3000, null], [0, 1200, 1800]],
  ['a home without solar', [1200, null, null], [1200, 0, 0]],
  ['an export without a solar meter', [null, null, -400], [0, 0, 400]],
  ["an inverter's standby draw", [295, -5, 300], [300, 0, 0]],
])('splits %s', (_description, [loadW, productionW, gridW], [importW, solarUsedW, exportW]) => {
  expect(computePowerFlows({ loadW, productionW, gridW })).toEqual({
    importW,
    solarUsedW,
    exportW,
  });
});

test('production alone gives no flows', () => {
  expect(computePowerFlows({ loadW: null, productionW: 900, gridW: null })).toBeUndefined();
});
