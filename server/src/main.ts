import { Command, CommanderError, Option } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { explain } from './commands/failures.ts';

const program = new Command('reseller').description(
  'A closed dropshipping platform. Settings come from the environment.',
);
program.version(manifest.version).exitOverride().showHelpAfterError();

// Each command loads only when it is run, so that `serve` never holds the simulators and `--help` is quick.
program
  .command('demo')
  .description('run the whole product on sample data, with simulated marketplaces')
  .option('--lan', 'let other devices on this network reach it')
  .action(async (options) => (await import('./commands/demo.ts')).demo(options));
program
  .command('serve')
  .description('run the API, the web app, the back office and a worker')
  .option('--no-worker', 'leave background work to `reseller worker`')
  .action(async (options) => (await import('./commands/serve.ts')).serve({ api: true, worker: options.worker }));
program
  .command('worker')
  .description('run background work only')
  .action(async () => (await import('./commands/serve.ts')).serve({ api: false, worker: true }));
program
  .command('staff')
  .description('manage staff accounts')
  .command('add <username> <email>')
  .description('create a staff account, and print its generated password')
  .addOption(new Option('--password-stdin', 'read the password from standard input instead'))
  .action(async (username, email, options) => (await import('./commands/staff.ts')).addStaff(username, email, options));
program
  .command('import <file>')
  .description('import a catalog from XML, CSV or XLSX')
  .option('--preview', 'show what would change, and change nothing')
  .option('--full', 'the file is the whole catalog of its source, so what it leaves out goes to stock 0')
  .option('--accept-guess', 'take the guessed price column of a new kind of file that has several')
  .option('--json', 'print the result as JSON')
  .action(async (file, options) => (await import('./commands/import.ts')).importCatalog(file, options));
program
  .command('audit')
  .description('recompute every balance, debit, refund and reservation; exits with 1 on any difference')
  .action(async () => (await import('./commands/audit.ts')).audit());
program
  .command('backup <folder>')
  .description('copy the database and files to a new folder, while the server runs')
  .action(async (folder) => (await import('./commands/backup.ts')).backup(folder));
program
  .command('restore <folder>')
  .description('restore a backup into an empty DATA_DIR and database')
  .action(async (folder) => (await import('./commands/backup.ts')).restore(folder));
program
  .command('rotate-key')
  .description('reseal every secret under a new master key; safe to interrupt and run again')
  .option('--sign-out', 'also end every session, as is needed after a leak')
  .action(async (options) => (await import('./commands/rotate-key.ts')).rotateKey(options));

// The launcher's channel only tells us when it has gone, and must not keep us running.
process.channel?.unref();

try {
  await program.parseAsync();
} catch (error) {
  process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
  if (!(error instanceof CommanderError)) console.error(explain(error));
}
