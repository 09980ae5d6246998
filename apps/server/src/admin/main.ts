import { Command } from 'commander';
import { addHubCommand } from './add-hub.ts';

const program = new Command('admin').description("The operator's commands");
program.addCommand(addHubCommand);

await program.parseAsync();
