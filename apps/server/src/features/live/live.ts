import type { HomeMessage, UserMessage } from '@home-energy/core/api/live';
import type { Topic } from '@home-energy/core/api/topics';
import type { Database } from '../../db/database.ts';
import { runAfterCommit } from '../../db/transaction.ts';
import type { Runtime } from '../../runtime/runtime.ts';

type UserBusMessage = UserMessage | { type: 'recheck-access' };

/** Reaches the apps' sockets, in whichever process they are. Publish only what is committed. */
export function createLive({ bus }: Runtime) {
  function publishToHome(homeId: string, message: HomeMessage): void {
    bus.publish(`home.${homeId}`, message);
  }

  function publishToUser(userId: string, message: UserBusMessage): void {
    bus.publish(`user.${userId}`, message);
  }

  return {
    publishToHome,
    publishToUser,

    /** For changes that no request made. The router announces the others. */
    publishChange(homeId: string, topics: readonly Topic[]): void {
      publishToHome(homeId, { type: 'changed', topics: [...topics] });
    },

    /** Call it from every transaction that changes a user's sessions or memberships. */
    recheckAccess(transaction: Database, userId: string): void {
      runAfterCommit(transaction, () => publishToUser(userId, { type: 'recheck-access' }));
    },

    subscribeToHome: (homeId: string, handler: (message: HomeMessage) => void) =>
      bus.subscribe(`home.${homeId}`, handler),

    subscribeToUser: (userId: string, handler: (message: UserBusMessage) => void) =>
      bus.subscribe(`user.${userId}`, handler),
  };
}

export type Live = ReturnType<typeof createLive>;
