// One API or worker of the soak. It is `serve` with a sandbox, which no setting of `serve` can give it.
import { stopSignal } from '../server/src/commands/stop-signal.ts';
import type { Config } from '../server/src/infra/config.ts';
import { openInstallation } from '../server/src/installation.ts';

export interface Orders {
  role: 'api' | 'worker';
  config: Config;
}

const stopped = stopSignal();
const { role, config }: Orders = JSON.parse(process.env.SOAK_ORDERS ?? '');
await using installation = await openInstallation(config);
await (role === 'api' ? installation.startApi() : installation.startWorker());
process.send?.('ready');
await stopped;
