import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseSocketMessage } from './messages.ts';

const anyState = fc.record({
  shadeId: fc.integer({ min: 1, max: 32 }),
  position: fc.nat(100),
  direction: fc.constantFrom(-1, 0, 1),
  myPos: fc.integer({ min: -1, max: 100 }),
});
const anyName = fc.oneof(fc.string(), fc.constant('}]42[shadeState,{'));
const anyMessage = fc.tuple(anyState, anyName).map(([state, name]) => ({
  state,
  text: `42[shadeState,${JSON.stringify({ name, ...state })}]`,
}));

describe('parseSocketMessage', () => {
  it('reads a shade state, whatever its name holds', () => {
    fc.assert(
      fc.property(anyMessage, ({ state, text }) => {
        expect(parseSocketMessage(text)).toEqual({ name: 'shadeState', payload: state });
      }),
    );
  });

  it('reads neither half of a split message', () => {
    fc.assert(
      fc.property(anyMessage, fc.nat(), ({ text }, offset) => {
        const index = 1 + (offset % (text.length - 1));

        expect([text.slice(0, index), text.slice(index)].map(parseSocketMessage)).toEqual([
          undefined,
          undefined,
        ]);
      }),
    );
  });

  it('does not merge two joined messages into one state', () => {
    fc.assert(
      fc.property(anyMessage, anyMessage, (first, second) => {
        expect(parseSocketMessage(first.text + second.text)).toBeUndefined();
      }),
    );
  });

  it('gives a complete state or nothing for a message with a damaged character', () => {
    fc.assert(
      fc.property(
        anyMessage,
        fc.nat(),
        fc.string({ maxLength: 1 }),
        ({ state, text }, offset, replacement) => {
          const index = offset % text.length;

          const event = parseSocketMessage(
            text.slice(0, index) + replacement + text.slice(index + 1),
          );

          expect([[], Object.keys(state)]).toContainEqual(Object.keys(event?.payload ?? {}));
        },
      ),
    );
  });

  it.each(['Connected', '', '42[wifiStrength,{"strength":-60}]', '42[shadeState,null]'])(
    'ignores "%s"',
    (text) => {
      expect(parseSocketMessage(text)).toBeUndefined();
    },
  );
});
