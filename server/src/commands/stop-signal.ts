/** A stop that takes longer than this is stuck on something that is down, and nothing is lost by leaving. */
const STOP_WITHIN_MS = 30_000;

/** Resolves on Ctrl-C, a termination signal, or the launcher's death. Call it first, so that an early one is kept. */
export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    function stop() {
      setTimeout(() => process.exit(1), STOP_WITHIN_MS).unref();
      resolve();
    }
    for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']) process.on(event, stop);
    process.channel?.unref();
  });
}
