import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 90_000;
const PAUSE_MS = 200;

/** Tries until there is an answer, and throws when there has been none for a long time. */
export async function until<T>(what: string, attempt: () => Promise<T | undefined>): Promise<T> {
  for (const giveUpAt = Date.now() + PATIENCE_MS; Date.now() < giveUpAt; await sleep(PAUSE_MS)) {
    const answer = await attempt();
    if (answer !== undefined) return answer;
  }
  throw new Error(`Gave up waiting until ${what}`);
}
