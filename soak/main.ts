import { Command, Option } from 'commander';
import { FULL, type Plan, QUEUES, SHORT } from './plans.ts';
import { runSoak } from './soak.ts';

const { seed, queue, minutes, short } = new Command('npm run soak --')
  .description('Trades on an installation of its own while breaking it, then checks that nothing was lost')
  .option('--seed <text>', 'chooses the operations and the faults', '1')
  .addOption(new Option('--queue <queue>', 'runs on one queue, not on each in turn').choices(QUEUES))
  .option('--minutes <n>', 'ends the traffic after this long, and fails if it is not done', Number)
  .option('--short', 'runs the form that is part of npm test')
  .parse()
  .opts<{ seed: string; queue?: Plan['queue']; minutes?: number; short?: true }>();

const note = (step: string) => console.log(`${process.uptime().toFixed(0).padStart(4)} s  ${step}`);

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

for (const name of queue ? [queue] : QUEUES) {
  const plan = { ...(short ? SHORT : FULL), queue: name, seed };
  if (minutes) plan.stormWithinMs = minutes * 60_000;
  console.log(`On ${name}: ${plan.operations} operations and ${plan.faults} faults, seed ${seed}`);
  const { folder, ...report } = await runSoak(plan, { note });
  console.log(report);
  if (report.problems.length > 0) process.exitCode = 1;
  console.log(report.problems.length > 0 ? `Failed. The logs and the database are in ${folder}` : 'Passed');
}
