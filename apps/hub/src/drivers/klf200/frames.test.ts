import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitBytes } from '../../../../../test/gateways/split-bytes.ts';
import { createFrameDecoder, encodeFrame } from './frames.ts';

// Half of the bytes are those that SLIP treats specially.
const anyByte = fc.oneof(fc.nat(255), fc.constantFrom(0xc0, 0xdb, 0xdc, 0xdd));
const anyBytes = (maxLength: number) =>
  fc.array(anyByte, { maxLength, size: 'max' }).map((bytes) => Buffer.from(bytes));
const anyFrame = fc.record({ command: fc.nat(0xffff), data: anyBytes(250) });

describe('encodeFrame', () => {
  it.each([
    [0x000c, '', 'c00003000c0fc0'],
    [0x0103, 'c0db', 'c000050103dbdcdbdd1cc0'],
  ])('encodes command %i with data "%s"', (command, dataHex, expectedHex) => {
    expect(encodeFrame({ command, data: Buffer.from(dataHex, 'hex') }).toString('hex')).toBe(
      expectedHex,
    );
  });
});

describe('the frame decoder', () => {
  it('decodes frames however the stream joins and splits them', () => {
    fc.assert(
      fc.property(fc.array(anyFrame), fc.array(fc.nat()), (frames, offsets) => {
        const chunks = splitBytes(Buffer.concat(frames.map(encodeFrame)), offsets);

        expect(chunks.flatMap(createFrameDecoder())).toEqual(frames);
      }),
    );
  });

  it('drops a frame with a damaged byte, and keeps its neighbours', () => {
    fc.assert(
      fc.property(
        anyFrame,
        anyFrame,
        fc.nat(),
        fc.integer({ min: 1, max: 255 }),
        (frame, neighbour, offset, mask) => {
          const damaged = encodeFrame(frame);
          damaged[1 + (offset % (damaged.length - 2))]! ^= mask;
          const stream = Buffer.concat([encodeFrame(neighbour), damaged, encodeFrame(neighbour)]);

          expect(createFrameDecoder()(stream)).toEqual([neighbour, neighbour]);
        },
      ),
    );
  });

  it('drops a truncated frame, and keeps the next', () => {
    fc.assert(
      fc.property(anyFrame, anyFrame, fc.nat(), (frame, nextFrame, length) => {
        const bytes = encodeFrame(frame);
        const truncated = bytes.subarray(0, length % (bytes.length - 1));

        expect(createFrameDecoder()(Buffer.concat([truncated, encodeFrame(nextFrame)]))).toEqual([
          nextFrame,
        ]);
      }),
    );
  });

  it('finds the frame that follows any noise', () => {
    fc.assert(
      fc.property(anyBytes(2000), anyFrame, (noise, frame) => {
        expect(createFrameDecoder()(Buffer.concat([noise, encodeFrame(frame)])).at(-1)).toEqual(
          frame,
        );
      }),
    );
  });
});
