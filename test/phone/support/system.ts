import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { SystemActions } from './system-program.ts';

/** Starts the real server, database and hub program, with the demo home. */
export async function startSystem() {
  const child = fork(require.resolve('./system-program.ts'), { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');

  async function receiveMessage() {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (!child.connected) throw new Error(`system-program.ts exited with code ${child.exitCode}`);
    return message;
  }

  return {
    ...(await receiveMessage()),
    async runAction(name: keyof SystemActions, ...args: unknown[]) {
      child.send({ name, args });
      return (await receiveMessage()).result;
    },
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}

export type System = Awaited<ReturnType<typeof startSystem>>;
