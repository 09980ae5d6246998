import { runTransaction } from '../../db/transaction.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Notices } from '../notices/notices.ts';
import type { Automations } from './automations.ts';
import type { RunnableAutomation } from './queries.ts';

/** What the household is told about automations that set each other off, or run too often. */
export function createRunawayAlerts(
  { db }: Runtime,
  { automations, notices }: { automations: Automations; notices: Notices },
) {
  /** Raises one notice, and no other until one of the automations is edited. */
  function reportLoop(homeId: string, automationIds: string[]): Promise<void> {
    return runTransaction(db, async (transaction) => {
      const members = await transaction
        .selectFrom('automations')
        .select(['name', 'isLoopReported'])
        .where('id', 'in', automationIds)
        .orderBy('nameKey')
        .forUpdate()
        .execute();
      if (members.every(({ isLoopReported }) => isLoopReported)) return;
      const update = transaction.updateTable('automations').set({ isLoopReported: true });
      await update.where('id', 'in', automationIds).execute();
      const automationNames = members.map(({ name }) => name);
      await notices.alertHome(transaction, homeId, { type: 'automation-loop', automationNames });
    });
  }

  function pauseAutomation(automation: RunnableAutomation): Promise<void> {
    const { homeId, id: automationId, name: automationName } = automation;
    const notice = { type: 'automation-paused', automationId, automationName } as const;
    return runTransaction(db, async (transaction) => {
      await automations.disableAutomation(transaction, automation, 'too-frequent');
      await notices.alertHome(transaction, homeId, notice);
    });
  }

  return { reportLoop, pauseAutomation };
}
