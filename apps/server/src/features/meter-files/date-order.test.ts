import { expect, it } from 'vitest';
import { parseFile } from '../../../../../test/support/meter-files.ts';

const AMBIGUOUS = { code: 'file-ambiguous-dates' };

/** Enphase itself writes the month first, and separates with commas. */
function buildEnphaseDay(date: string, { times = ['10:00', '11:00'], separator = ',' } = {}) {
  const rows = times.map((time, index) => [`${date} ${time}`, index + 1]);
  return [['Date/Time', 'Energy Produced (Wh)'], ...rows].map((row) => row.join(separator));
}

it("assumes the provider's order for a file as the provider writes it", async () => {
  expect((await parseFile(buildEnphaseDay('04/06/2025'))).assumedDateOrder).toBe('month-first');
});

it('asks about a copy that a spreadsheet saved with another separator', async () => {
  const lines = buildEnphaseDay('04/06/2025', { separator: ';' });

  await expect(parseFile(lines)).rejects.toMatchObject(AMBIGUOUS);
});

it('asks when only the other order explains a repeated autumn hour', async () => {
  const lines = buildEnphaseDay('02/11/2025', { times: ['00:00', '01:00', '01:00', '02:00'] });

  await expect(parseFile(lines, { timezone: 'America/New_York' })).rejects.toMatchObject(AMBIGUOUS);
});

it('asks when only the other order is in the past', async () => {
  const parsing = parseFile(buildEnphaseDay('11/01/2027'), { nowMs: Date.parse('2027-01-12') });

  await expect(parsing).rejects.toMatchObject(AMBIGUOUS);
});

it('names an error that both orders have', async () => {
  const lines = buildEnphaseDay('04/06/2025', { times: ['10:00', '10:00', '11:00'] });

  await expect(parseFile(lines)).rejects.toMatchObject({ code: 'file-conflicting-rows' });
});
