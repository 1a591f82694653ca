/** Runs `work` one run at a time. Every call made during a run shares the one run that follows it. */
export function coalesced<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<Result> | undefined;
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

/** Takes items one by one and hands them to `work` in sets: those that come during a run make up the next. */
export function gathered<Item, Result>(work: (items: Item[]) => Promise<Result>): (item: Item) => Promise<Result> {
  const waiting: Item[] = [];
  const run = coalesced(() => work(waiting.splice(0)));
  return (item) => {
    waiting.push(item);
    return run();
  };
}
