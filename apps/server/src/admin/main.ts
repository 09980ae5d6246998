import { Command } from 'commander';
import { addHubCommand } from './add-hub.ts';
import { newsCommand } from './news.ts';
import { readMeterFileCommand } from './read-meter-file.ts';

const program = new Command('admin').description("The operator's commands");
program.addCommand(addHubCommand);
program.addCommand(newsCommand);
program.addCommand(readMeterFileCommand);

await program.parseAsync();
