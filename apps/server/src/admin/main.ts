import { Command } from 'commander';
import { addHubCommand } from './add-hub.ts';
import { readMeterFileCommand } from './read-meter-file.ts';

const program = new Command('admin').description("The operator's commands");
program.addCommand(addHubCommand);
program.addCommand(readMeterFileCommand);

await program.parseAsync();
