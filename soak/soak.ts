import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { type Context, rowsOf } from '../server/src/infra/context.ts';
import { listingsIn, salesIn } from './buyers-work.ts';
import { CHECKS } from './checks.ts';
import { clientOf } from './client.ts';
import { runFaults } from './faults.ts';
import { Journal, sumOf } from './journal.ts';
import { openMarket } from './market.ts';
import { startJob } from './members-work.ts';
import type { Plan } from './plans.ts';
import { randomFrom } from './random.ts';
import { type Rig, startRig } from './rig.ts';
import { type Scene, sceneOf } from './scene.ts';
import { runLane } from './traffic.ts';
import { until } from './until.ts';

const POLL_MS = 50;
/** The bus's connection carries a name of its own, not its process's. */
const BUS_CONNECTIONS = 1;

const shopsOf = ({ market }: Scene) => market.resellers.flatMap(({ shops }) => shops);

/** Buyers need something to buy from the start. The rest is published under faults. */
async function listFirstProducts(scene: Scene): Promise<void> {
  const productIds = [...new Set(scene.market.variants.map(({ productId }) => productId))].slice(0, 2);
  for (const reseller of scene.market.resellers) await startJob(scene, reseller, 'create', productIds);
  for (const shop of shopsOf(scene))
    await until(`${shop.platform} has a listing`, async () => (await listingsIn(shop))[0]);
}

async function countConnections({ ctx, servers }: Rig, journal: Journal): Promise<void> {
  const query = sql<{ name: string; held: number }>`
    select application_name as name, count(*)::int as held from pg_stat_activity
    where backend_type = 'client backend' group by application_name`;
  const rows = await rowsOf(ctx, query).catch(() => []);
  journal.peak('mostConnections', 'all', sumOf(rows.map(({ held }) => held)));
  for (const { name, role } of servers)
    journal.peak('mostConnections', role, (rows.find((row) => row.name === name)?.held ?? 0) + BUS_CONNECTIONS);
}

/** Traffic and faults keep in step: each waits when it is ahead of the other. */
async function storm(plan: Plan, rig: Rig, scene: Scene, journal: Journal): Promise<void> {
  const endsAt = Date.now() + plan.stormWithinMs;
  const shareOf = (tally: 'operations' | 'faults') => sumOf(Object.values(journal[tally])) / plan[tally];
  let isStriking = true;

  async function mayGoOn() {
    // Ahead of the faults, traffic slows down and does not stop, so that every outage meets requests.
    if (isStriking && shareOf('operations') > shareOf('faults') + 2 / plan.faults) await sleep(4 * POLL_MS);
    return Date.now() < endsAt && (isStriking || shareOf('operations') < 1);
  }
  async function untilDue(share: number) {
    const atTheLatest = endsAt - (1 - share) * plan.stormWithinMs;
    while (shareOf('operations') < share && Date.now() < atTheLatest) await sleep(POLL_MS);
  }

  using _counting = setInterval(countConnections, 500, rig, journal);
  const lanes = Array.from({ length: plan.lanes }, (_, lane) =>
    runLane({ ...scene, random: randomFrom(`${plan.seed} lane ${lane}`) }, journal, mayGoOn),
  );
  const faults = runFaults(plan, rig, scene, journal, untilDue).finally(() => {
    isStriking = false;
  });
  await Promise.all([faults, ...lanes]);
  if (shareOf('operations') < 1) journal.problem('Time ran out before the last operation');
  for (const shop of shopsOf(scene)) await shop.control('DELETE', '/faults');
}

/** Nothing is done to help. Answers what is still wrong when the time is up. */
async function settle(plan: Plan, ctx: Context, scene: Scene): Promise<string[]> {
  const endsAt = Date.now() + plan.settleWithinMs;
  // One clean pass could be chance, with a write still on its way.
  for (let cleanPasses = 0; cleanPasses < 2; await sleep(1000)) {
    const problems = (await Array.fromAsync(Object.values(CHECKS), (check) => check(ctx, scene))).flat();
    cleanPasses = problems.length === 0 ? cleanPasses + 1 : 0;
    if (problems.length > 0 && Date.now() > endsAt) return problems;
  }
  return [];
}

async function countResults(ctx: Context, scene: Scene) {
  const inShops = async (read: typeof salesIn | typeof listingsIn) =>
    sumOf(await Array.fromAsync(shopsOf(scene), async (shop) => (await read(shop)).length));
  const outcomes = await rowsOf(
    ctx,
    sql<{ outcome: string; items: number }>`
      select concat_ws(' ', outcome, reason) as outcome, count(*)::int as items from publish_items group by 1`,
  );
  const { orders, moves, credits, jobs } = scene.receipts;
  return {
    acknowledged: { orders: orders.size, moves: moves.length, topUps: credits.length, jobs: jobs.length },
    jobItems: Object.fromEntries(outcomes.map(({ outcome, items }) => [outcome, items])),
    simulated: { sales: await inShops(salesIn), listings: await inShops(listingsIn) },
  };
}

interface Watcher {
  note?(step: string): void;
  /** Called when the run has settled and its servers have stopped. */
  afterwards?(ctx: Context, scene: Scene): Promise<void>;
}

/** One run. A failed run keeps its folder. */
export async function runSoak(plan: Plan, { note = () => {}, afterwards }: Watcher) {
  const journal = new Journal(note);
  const folder = await mkdtemp(join(tmpdir(), 'reseller-soak-'));
  await chmod(folder, 0o755);
  await using cleanUp = new AsyncDisposableStack();
  cleanUp.defer(async () => (journal.problems.size > 0 ? undefined : rm(folder, { recursive: true })));
  const rig = cleanUp.use(await startRig(plan, folder, journal));

  note('Opening shops');
  const { ctx, sandboxUrl, servers } = rig;
  const urls = servers.filter(({ role }) => role === 'api').map(({ url }) => url);
  const market = await openMarket({ ctx, sandboxUrl, clientWith: (token) => clientOf(urls, journal, token) }, plan);
  const scene = sceneOf(market, randomFrom(plan.seed));
  await listFirstProducts(scene);

  const startedAt = performance.now();
  await storm(plan, rig, scene, journal);
  journal.took('storm', startedAt);
  note('Settling');
  const calmAt = performance.now();
  for (const problem of await settle(plan, ctx, scene)) journal.problem(problem);
  journal.took('settling', calmAt);

  await Promise.all(servers.map(({ stop }) => stop('SIGTERM')));
  const results = await countResults(ctx, scene);
  await afterwards?.(ctx, scene);
  const { operations, faults, answers, slowestMs, mostConnections } = journal;
  return {
    folder,
    operations,
    faults,
    answers,
    ...results,
    slowestMs,
    mostConnections,
    problems: [...journal.problems],
  };
}
