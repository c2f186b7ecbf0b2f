import { CATEGORIES, MIXES, STRICTNESSES } from '@photo-cleaner/core/model/options';
import { Command, Option } from 'commander';
import { description, version } from '../../../package.json';
import type { Workspace } from '../workspace';
import type { CleanOptions } from './commands/clean';
import type { AppOptions } from './commands/openApp';
import type { PickOptions } from './commands/pick';
import { categories, day, folderPath, wholeNumber } from './optionValues';
import { printReport, type OutputOptions } from './report';
import { tell } from './terminal';

// Each command is loaded only when it runs, so that --help and a wrong flag answer at once.

const EXAMPLES = `
Examples:
  photo-cleaner                            try the app on a sample library
  photo-cleaner ~/Pictures                 open the app on your own photos
  photo-cleaner pick ~/Trip --save Best    copy the best 40 into a new folder
  photo-cleaner clean ~/Pictures           list what could go
  photo-cleaner clean ~/Pictures --delete  ask, then move it to the trash

Everything runs on this computer. No photo leaves it.`;

function onFolder<Options extends OutputOptions>(
  load: () => Promise<(workspace: Workspace, options: Options) => Promise<void>>,
): (folder: string, own: unknown, command: Command) => Promise<void> {
  return async (folder, _, command) => {
    const options = command.optsWithGlobals<Options & { dataDir?: string }>();
    const [run, { inWorkspace }] = await Promise.all([load(), import('./inWorkspace')]);
    await inWorkspace(folder, options.dataDir, (workspace) => run(workspace, options));
  };
}

async function sampleFolder({ dataDir }: AppOptions): Promise<string> {
  return (await import('./commands/sample')).sampleFolder(dataDir);
}

export function createProgram(): Command {
  const program = new Command('photo-cleaner')
    .description(description)
    .version(version)
    .exitOverride()
    .configureHelp({ showGlobalOptions: true, visibleGlobalOptions: ({ parent }) => (parent ? forEveryCommand : []) })
    .configureOutput({ outputError: (message) => tell(message.trim().replaceAll('\n', ' ')) });
  const forEveryCommand = [
    new Option('--data-dir <folder>', "keep choices and the cache here, not in the system's usual place").argParser(
      folderPath,
    ),
    new Option('--json', 'print the result as JSON'),
  ];
  forEveryCommand.forEach((option) => program.addOption(option));

  program
    .argument('[dir]', 'the folder to open the app on (default: a sample library)', folderPath)
    .option('--port <number>', 'serve the app on this port (default: a free one)', wholeNumber(0, 65_535))
    .option('--no-open', "print the app's address without opening a browser")
    .addHelpText('after', EXAMPLES)
    .helpCommand(true)
    .action(async (folder: string | undefined, options: AppOptions) => {
      await (await import('./commands/openApp')).openApp(folder ?? (await sampleFolder(options)), options);
    });

  const folderCommand = (name: string, summary: string): Command =>
    program
      .command(name)
      .description(summary)
      .argument('<dir>', 'a folder of photos; its sub-folders count too', folderPath);

  folderCommand('pick', 'choose the best photos')
    .option('--size <n>', 'how many to choose', wholeNumber(1), 40)
    .addOption(
      new Option('--mix <mix>', 'the best shots, a varied set, or every moment and place')
        .choices(MIXES)
        .default('balanced'),
    )
    .option('--diversity <0-100>', 'how much variety counts against quality; replaces --mix', wholeNumber(0, 100))
    .option('--from <date>', 'the first day to choose from, such as 2024-05-01', day)
    .option('--to <date>', 'the last day to choose from', day)
    .option('--save <folder>', 'copy the chosen photos into this new folder', folderPath)
    .hook('preAction', (command) => {
      const { from, to } = command.opts<PickOptions>();
      if (from && to && from > to) command.error('error: --from is later than --to.');
    })
    .action(onFolder(async () => (await import('./commands/pick')).pick));

  folderCommand('clean', 'list copies, look-alikes and failed shots; deletes only with --delete')
    .addOption(
      new Option('--strictness <level>', 'keep the best 3, 2 or 1 of each set')
        .choices(STRICTNESSES)
        .default('balanced'),
    )
    .addOption(
      new Option('--only <list>', `look for some of ${CATEGORIES.join(',')}`)
        .argParser(categories)
        .default(CATEGORIES, 'all'),
    )
    .option('--from <date>', 'only photos from this day on, such as 2024-05-01', day)
    .addOption(new Option('--since-last', 'only photos taken since the last sweep').conflicts('from'))
    .option('--delete', 'move what is listed to the system trash, after asking')
    .option('--yes', 'answer that question with yes, for a script')
    .action(onFolder<CleanOptions>(async () => (await import('./commands/clean')).clean));

  folderCommand('trips', 'list the trips that dates and places show').action(
    onFolder(async () => (await import('./commands/trips')).trips),
  );
  folderCommand('analyze', 'score every photo').action(
    onFolder(async () => (await import('./commands/analyze')).analyze),
  );

  program
    .command('sample')
    .description("print the sample library's folder, to try the other commands on")
    .action(async () => {
      const options = program.opts<AppOptions>();
      const path = await sampleFolder(options);
      printReport({ json: () => ({ path }), summary: () => [path] }, options);
    });
  return program;
}
