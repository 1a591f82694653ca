import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type } from 'arktype';
import express, { type ErrorRequestHandler, Router } from 'express';
import { createClock } from './clock.ts';
import { marketplaceControl, readControlBody } from './control.ts';
import { marketPages } from './demo/market.ts';
import { Faults } from './faults.ts';
import { marketplaces } from './marketplaces/index.ts';
import { createQuotaCounter } from './quotas.ts';
import { openSavedState } from './saved-state.ts';
import { services } from './services/index.ts';
import type { Definition, Marketplace, Service } from './simulator.ts';

export interface SandboxOptions {
  host?: string;
  port?: number;
  /** Every delay and quota window of the platforms is divided by this. */
  speed?: number;
  quotas?: 'enforced' | 'lifted';
  stateFile?: string;
}

export interface Sandbox {
  url: string;
  /** Writes the state file now. It is also written every second while calls come. */
  save(): void;
  close(): Promise<void>;
}

/** A sell-out connects for every shop at once. One that finds no room is tried again only after a second. */
const MOST_WAITING_CONNECTIONS = 4096;

const answerError: ErrorRequestHandler = (error, _req, res, _next) => {
  res.status(error.status ?? 500).json({ error: { message: error.message } });
};

export async function startSandbox(options: SandboxOptions = {}): Promise<Sandbox> {
  const clock = createClock(options.speed ?? 1);
  const overQuota = options.quotas === 'lifted' ? () => 0 : createQuotaCounter(clock);
  const saved = openSavedState(options.stateFile);
  const control = Router().use(express.json({ limit: '1mb' }));
  const hosted: Pick<Service, 'servesHost' | 'api'>[] = [];
  const built = new Map<string, Marketplace>();

  function build<Made extends Service>(name: string, definition: Definition<unknown, Made>, faults: Faults): Made {
    const made = definition.create({
      state: saved.stateOf(name, definition.initialState),
      clock,
      overQuota: (key, limit, perMs) => overQuota(`${name} ${key}`, limit, perMs),
      losesBatch: (sellerId) => faults.take(sellerId, ({ kind }) => kind === 'lose-batch') !== undefined,
    });
    if (made.control) control.use(`/${name}`, made.control);
    return made;
  }

  for (const [name, definition] of Object.entries(services)) hosted.push(build(name, definition, new Faults()));
  for (const [name, definition] of Object.entries(marketplaces)) {
    const faults = new Faults();
    const marketplace = build(name, definition, faults);
    built.set(name, marketplace);
    control.use(`/${name}`, marketplaceControl(marketplace, faults));
    hosted.push({
      servesHost: marketplace.servesHost,
      api: Router().use(faults.middleware(marketplace), marketplace.api),
    });
  }
  control.post('/clock', (req, res) => {
    clock.advance(readControlBody(type({ advanceMs: 'number >= 0' }), req.body).advanceMs);
    res.json({ now: clock.now() });
  });

  const app = express().disable('x-powered-by').disable('etag');
  app.use((_req, res, next) => {
    res.once('close', saved.touch);
    next();
  });
  app.use('/control', control);
  app.use(
    marketPages(
      built,
      saved.stateOf('shown keys', () => new Map()),
    ),
  );
  app.use('/:host', (req, res, next) => {
    res.locals.host = req.params.host;
    const service = hosted.find(({ servesHost }) => servesHost(req.params.host));
    return service ? service.api(req, res, next) : next();
  });
  app.use(answerError);

  const server = app.listen(options.port ?? 0, options.host ?? '127.0.0.1', MOST_WAITING_CONNECTIONS);
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    save: saved.save,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
      saved.close();
    },
  };
}
