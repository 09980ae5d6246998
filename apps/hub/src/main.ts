import { Argument, Command, Option } from 'commander';
import { checkSettings } from './cli/check.ts';
import { inspectFile, listInspectableTypes } from './cli/inspect.ts';
import { runHub } from './cli/run.ts';
import { getErrorMessage } from './drivers/shared/gateway-error.ts';
import { readSettings } from './settings.ts';

interface SettingsOptions {
  settings: string;
}

const settingsOption = new Option('-s, --settings <file>', 'the settings file')
  .env('HUB_SETTINGS')
  .default('hub.yaml');

const program = new Command('hub').description("Connects a home's gateways to the server.");

program
  .command('run')
  .description('run the hub until it is stopped')
  .addOption(settingsOption)
  .action((options: SettingsOptions) => runHub(readSettings(options.settings)));

program
  .command('check')
  .description('try the server and each gateway, and say what was found or what to fix')
  .addOption(settingsOption)
  .action(async (options: SettingsOptions) => {
    for (const { subject, isOk, detail } of await checkSettings(readSettings(options.settings))) {
      console.log(`${isOk ? '✔' : '✖'} ${subject}: ${detail}`);
      if (!isOk) process.exitCode = 1;
    }
  });

program
  .command('inspect')
  .description('print, as JSON, the devices that a saved device list yields')
  .addArgument(new Argument('<type>', 'the gateway type').choices(listInspectableTypes()))
  .argument('<file>', "the gateway's device list")
  .action((type: string, path: string) => {
    console.log(JSON.stringify(inspectFile(type, path), null, 2));
  });

program.parseAsync().catch((error: unknown) => program.error(getErrorMessage(error)));
