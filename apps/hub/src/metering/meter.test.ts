import { MINUTE_MS, QUARTER_HOUR_MS } from '@home-energy/core/durations';
import { computeSum } from '@home-energy/core/numbers';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { ClosedPeriod } from './energy-period.ts';
import { createMeter, flushMeter, interruptMeter, recordMeterSample } from './meter.ts';

const ADDRESS = { protocol: 'zigbee', address: 'plug' } as const;
const MAX_POWER_W = 3680;

const parseTime = (time: string) => Date.parse(`2027-01-12T${time}Z`);
const formatTime = (timeMs: number) => new Date(timeMs).toISOString().slice(11, 16);

function formatPeriod({ startMs, endMs, inWh, outWh }: ClosedPeriod): string {
  const energy = outWh === null ? inWh : `${inWh} in, ${outWh} out`;
  return `${formatTime(startMs)}-${formatTime(endMs)} ${energy}`;
}

/** An event is a counter value, a sample, `interrupt` or `flush`. */
function replayEvents(eventsByTime: Record<string, number | object | string>): string[] {
  const events = Object.entries(eventsByTime);
  const meter = createMeter(ADDRESS, parseTime(events[0][0]));
  const periods = events.flatMap(([time, event]) => {
    if (event === 'interrupt') return interruptMeter(meter, parseTime(time));
    if (event === 'flush') return flushMeter(meter, parseTime(time));
    const sample = typeof event === 'number' ? { inCounterWh: event } : event;
    return recordMeterSample(meter, { ...ADDRESS, ...sample }, parseTime(time), MAX_POWER_W);
  });
  return periods.map(formatPeriod);
}

describe('a meter with counters', () => {
  it('splits a rise between the quarter-hours that it spans', () => {
    expect(replayEvents({ '10:00': 0, '10:10': 100, '10:20': 300, '10:30': 300 })).toEqual([
      '10:00-10:15 200',
      '10:15-10:30 100',
    ]);
  });

  it('spreads a rise across a brief zero', () => {
    const events = { '10:00': 55_000, '10:10': 55_100, '10:20': 0, '10:30': 55_300 };

    expect(replayEvents(events)).toEqual(['10:00-10:15 150', '10:15-10:30 150']);
  });

  it('carries fractions of a watt-hour forward', () => {
    expect(replayEvents({ '10:00': 0, '10:45': 1 })).toEqual([
      '10:00-10:15 0',
      '10:15-10:30 0',
      '10:30-10:45 1',
    ]);
  });

  it('measures both directions, and ignores power', () => {
    const periods = replayEvents({
      '10:00': { inCounterWh: 10, outCounterWh: 500, powerW: 3000 },
      '10:15': { inCounterWh: 40, outCounterWh: 700, powerW: 3000 },
    });

    expect(periods).toEqual(['10:00-10:15 30 in, 200 out']);
  });

  it('books a rise across an outage as one span', () => {
    const periods = replayEvents({
      '10:05': 0,
      '10:06': 'interrupt',
      '10:50': 1500,
      '11:00': 1600,
      '11:15': 1700,
    });

    expect(periods).toEqual(['10:00-11:00 1600', '11:00-11:15 100']);
  });

  it('keeps a rise in the span when a cached value ends the outage', () => {
    const periods = replayEvents({
      '10:05': 0,
      '10:06': 'interrupt',
      '13:14': 0,
      '13:16': 9000,
      '13:30': 9100,
    });

    expect(periods).toEqual(['10:00-13:30 9100']);
  });

  it('measures on through a restart of a few minutes', () => {
    const events = { '10:10': 0, '10:11': 'interrupt', '10:20': 100, '10:30': 100 };

    expect(replayEvents(events)).toEqual(['10:00-10:15 50', '10:15-10:30 50']);
  });

  it('books a rise after hours of silence as one span', () => {
    expect(replayEvents({ '10:05': 0, '13:00': 900, '13:15': 900 })).toEqual(['10:00-13:15 900']);
  });

  it('books hours of silence with no rise as measured zeros', () => {
    expect(replayEvents({ '10:00': 500, '13:00': 500 })).toEqual(
      Array(12).fill(expect.stringMatching(/ 0$/)),
    );
  });

  it('completes the last quarter-hour of a meter that falls silent, and no later one', () => {
    const events = { '10:00': 0, '10:05': 150, '10:31': 'flush', '11:01': 'flush' };

    expect(replayEvents(events)).toEqual(['10:00-10:15 150']);
  });

  it('loses nothing when the clock is set back', () => {
    const events = { '10:05': 0, '10:10': 50, '10:09': 60, '10:15': 70 };

    expect(replayEvents(events)).toEqual(['10:00-10:15 70']);
  });

  it('conserves energy, in aligned periods that never overlap', () => {
    const step = fc.record({
      minutes: fc.integer({ min: 1, max: 200 }),
      whPerMinute: fc.nat(60),
      advanceMeter: fc.constantFrom(interruptMeter, flushMeter, () => []),
    });

    fc.assert(
      fc.property(fc.array(step), (steps) => {
        let nowMs = parseTime('10:07');
        let inCounterWh = 0;
        const meter = createMeter(ADDRESS, nowMs);
        const recordSample = () =>
          recordMeterSample(meter, { ...ADDRESS, inCounterWh }, nowMs, MAX_POWER_W);
        const periods = recordSample();
        for (const { minutes, whPerMinute, advanceMeter } of steps) {
          nowMs += minutes * MINUTE_MS;
          inCounterWh += minutes * whPerMinute;
          periods.push(...advanceMeter(meter, nowMs), ...recordSample());
        }
        periods.push(...flushMeter(meter, nowMs + 60 * MINUTE_MS));

        expect(computeSum(periods.map(({ inWh }) => inWh))).toBe(inCounterWh);
        for (const [index, { startMs, endMs }] of periods.entries()) {
          expect(startMs).toBe(periods[index - 1]?.endMs ?? parseTime('10:00'));
          expect(endMs % QUARTER_HOUR_MS).toBe(0);
        }
      }),
    );
  });
});

describe('a meter with only power', () => {
  it('holds each sample until the next', () => {
    const events = { '10:00': { powerW: 1200 }, '10:20': { powerW: 0 }, '10:31': 'flush' };

    expect(replayEvents(events)).toEqual(['10:00-10:15 300', '10:15-10:30 100']);
  });

  it('books negative power in the other direction', () => {
    const events = { '10:00': { powerW: 600 }, '10:05': { powerW: -1200 }, '10:16': 'flush' };

    expect(replayEvents(events)).toEqual(['10:00-10:15 50 in, 200 out']);
  });

  it('ignores an impossible power', () => {
    const events = { '10:00': { powerW: 400 }, '10:05': { powerW: 65_535 }, '10:16': 'flush' };

    expect(replayEvents(events)).toEqual(['10:00-10:15 100']);
  });

  it('leaves a gap while it is unreachable', () => {
    const periods = replayEvents({
      '10:00': { powerW: 1200 },
      '10:05': 'interrupt',
      '12:10': { powerW: 600 },
      '12:16': 'flush',
    });

    expect(periods).toEqual(['10:00-10:15 100', '12:00-12:15 50']);
  });

  it('stops holding a sample after 65 minutes', () => {
    const periods = replayEvents({ '10:00': { powerW: 1200 }, '15:00': 'flush' });

    expect(periods.at(-1)).toBe('11:00-11:15 100');
  });
});
