import { Command } from 'commander';
import { registerHub } from '../features/hubs/register-hub.ts';
import { runWithDatabase } from './with-database.ts';

export const addHubCommand = new Command('add-hub')
  .description('Register a hub, and print its serial, claim code and secret')
  .option('--json', 'print one JSON object')
  .action((options: { json?: boolean }) =>
    runWithDatabase(async (db) => {
      const hub = await registerHub(db, Date.now());
      if (options.json) return console.log(JSON.stringify(hub));
      console.log(`Serial:     ${hub.serial}`);
      console.log(`Claim code: ${hub.claimCode}`);
      console.log(`Secret:     ${hub.secret}`);
      console.log('\nPrint the serial and the claim code on the hub, and put the serial and the');
      console.log('secret in its settings file. The code and the secret cannot be shown again.');
    }),
  );
