import { setpointSchema } from '@home-energy/core/model/command';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toValidSetpoint } from './setpoint-range.ts';

test('any temperature becomes a setpoint that both the API and the device accept', () => {
  const arbitraryRange = fc.record({
    minC: fc.integer({ min: 0, max: 16 }),
    maxC: fc.integer({ min: 22, max: 45 }),
    stepC: fc.constantFrom(0.01, 0.1, 0.5, 1),
  });

  fc.assert(
    fc.property(
      fc.double({ min: -20, max: 60, noNaN: true }),
      arbitraryRange,
      (tempC, setpointRange) => {
        const deviceSchema = setpointSchema
          .min(setpointRange.minC)
          .max(setpointRange.maxC)
          .multipleOf(setpointRange.stepC);
        expect(
          deviceSchema.safeParse(toValidSetpoint(tempC, { setpointRange })).error,
        ).toBeUndefined();
      },
    ),
  );
});
