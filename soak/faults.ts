import { setTimeout as sleep } from 'node:timers/promises';
import { type Journal, sumOf } from './journal.ts';
import type { Plan } from './plans.ts';
import type { Rig } from './rig.ts';
import type { Scene } from './scene.ts';
import type { Server } from './servers.ts';

const PLATFORM_FAULTS = {
  'time-out': ['hang', 'hang-after'],
  throttle: ['throttle'],
  'server-error': ['error', 'html'],
  'lose-result': ['lose-batch'],
  repeat: ['repeat'],
  reorder: ['reorder'],
};

type Fault = () => Promise<unknown>;

function faultsOfOurs({ servers, postgres, redis }: Rig, { random }: Scene): Record<string, Fault> {
  const anyOf = (role: Server['role']) => random.pick(servers.filter((server) => server.role === role));
  const outage = () => sleep(random.between(200, 2000));
  const kill = (server: Server) => server.stop('SIGKILL').then(server.start);

  async function interrupt(stop: Fault, start: Fault, leaving: Server[] = []) {
    await stop();
    await outage();
    await Promise.all(leaving.map((server) => server.stop('SIGTERM')));
    await start();
    await Promise.all(leaving.map((server) => server.start()));
  }

  return {
    'kill an API': () => kill(anyOf('api')),
    'kill a worker': () => kill(anyOf('worker')),
    'restart Postgres': () => interrupt(() => postgres.stop('fast'), postgres.start),
    'crash Postgres': () => interrupt(() => postgres.stop('immediate'), postgres.start),
    'shut down without Postgres': () =>
      interrupt(() => postgres.stop('immediate'), postgres.start, [anyOf('api'), anyOf('worker')]),
    ...(redis && {
      'empty Redis': redis.empty,
      'stop Redis': () => interrupt(redis.stop, redis.start),
      'shut down without Redis': () => interrupt(redis.stop, redis.start, [anyOf('api'), anyOf('worker')]),
    }),
  };
}

/** Each strikes the next few calls of one reseller's shops, on all nine platforms. */
function faultsOfPlatforms({ market, random }: Scene): Record<string, Fault> {
  async function strike(kinds: string[]) {
    for (const shop of random.pick(market.resellers).shops) {
      const kind = random.pick(kinds);
      // Orders are polled all the time, and would otherwise use up every fault before a write met one.
      const match = kind === 'repeat' ? '[oO]rder|[pP]ackage|shipment' : random.pick(['', '^P', '^P']);
      await shop.control('POST', '/faults', {
        kind,
        match,
        times: random.between(1, 4),
        delayMs: random.between(100, 900),
      });
    }
  }
  return Object.fromEntries(
    Object.entries(PLATFORM_FAULTS).map(([name, kinds]) => [`platforms ${name}`, () => strike(kinds)]),
  );
}

/** Goes through every kind of fault in a shuffled order, again and again. `untilDue` spreads them over the traffic. */
export async function runFaults(
  plan: Plan,
  rig: Rig,
  scene: Scene,
  journal: Journal,
  untilDue: (share: number) => Promise<void>,
) {
  const faults = Object.entries({ ...faultsOfOurs(rig, scene), ...faultsOfPlatforms(scene) });
  const rounds = Array.from({ length: Math.ceil(plan.faults / faults.length) }, () => scene.random.shuffle(faults));
  for (const [index, [name, fault]] of rounds.flat().slice(0, plan.faults).entries()) {
    await untilDue((index + 1) / (plan.faults + 1));
    journal.note(`After ${sumOf(Object.values(journal.operations))} operations: ${name}`);
    await fault();
    journal.count('faults', name);
  }
}
