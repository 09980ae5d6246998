import { listNotices } from '@home-energy/core/api/notices';
import { setBudget } from '@home-energy/core/api/savings';
import { describe, expect, test } from 'vitest';
import { createHours } from '../../../../../test/support/energy-fixtures.ts';
import { startSavingsHome } from '../../../../../test/support/savings-home.ts';
import { addTestMember, type TestUser } from '../../../../../test/support/test-user.ts';
import { getCheckOffsetMs } from './alerts.ts';

async function listSavingsNotices(user: TestUser) {
  const contents = (await user.call(listNotices, {})).map(({ content }) => content);
  return contents.filter(({ type }) => type === 'always-on-rise' || type === 'over-budget');
}

/** The home drew 100 W until 6 January, and `recentW` since. */
async function startHome(recentW: number) {
  const home = await startSavingsHome();
  const { owner, params } = home;
  await home.sendMeasurements({ House: createHours('2026-12-20', '2027-01-06', 100) });
  return {
    ...home,
    async runDailyCheck(date: string) {
      await home.reconnectAt(Date.parse(date) + getCheckOffsetMs(home.homeId));
      await home.sendMeasurements({ House: createHours('2027-01-06', date, recentW) });
    },
    setBudget: (monthlyBudget: number) =>
      owner.call(setBudget, { params, body: { monthlyBudget } }),
  };
}

describe('a rise of the always-on load', () => {
  test('raises one notice', async () => {
    const { owner, runDailyCheck } = await startHome(160);

    await runDailyCheck('2027-01-13');
    await runDailyCheck('2027-01-14');

    expect(await listSavingsNotices(owner)).toEqual([
      { type: 'always-on-rise', powerW: 160, previousPowerW: 100 },
    ]);
  });

  test.each([
    { energyAccess: true, noticeCount: 1 },
    { energyAccess: false, noticeCount: 0 },
  ])('gives $noticeCount to a member with energyAccess $energyAccess', async (member) => {
    const { server, homeId, runDailyCheck } = await startHome(160);
    const user = await addTestMember(server, homeId, 'member', {
      energyAccess: member.energyAccess,
    });

    await runDailyCheck('2027-01-13');

    expect(await listSavingsNotices(user)).toHaveLength(member.noticeCount);
  });
});

describe('a forecast bill of 13.64', () => {
  test('raises no notice within the budget', async () => {
    const home = await startHome(100);
    await home.setBudget(14);

    await home.runDailyCheck('2027-01-13');

    expect(await listSavingsNotices(home.owner)).toEqual([]);
  });

  test('raises one notice a month above the budget', async () => {
    const home = await startHome(100);
    await home.setBudget(12);

    for (const date of ['2027-01-13', '2027-01-14', '2027-02-02']) await home.runDailyCheck(date);

    expect(await listSavingsNotices(home.owner)).toMatchObject([
      { monthStartDate: '2027-02-01' },
      { monthStartDate: '2027-01-01', forecast: expect.closeTo(13.64), budget: 12 },
    ]);
  });
});
