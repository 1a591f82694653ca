/** Runs `work` one run at a time. Every call made during a run shares the one run that follows it. */
export function coalesced(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;
  return () => {
    next ??= running.then(() => {
      next = undefined;
      return work();
    });
    // Its callers hear of a failure; the next run only waits for it.
    running = next.catch(() => {});
    return next;
  };
}
