import pg from 'pg';

const MOST_PREPARED = 1000;
const MOST_PREPARED_PARAMETERS = 40;
const names = new Map<string, string>();

/** Planning costs more than running for most of our queries, so each connection prepares what it has seen. */
function nameOf(text: string, values: unknown[]): string | undefined {
  const isWorthIt = values.length > 0 && values.length <= MOST_PREPARED_PARAMETERS && names.size < MOST_PREPARED;
  if (isWorthIt && !names.has(text)) names.set(text, `s${names.size}`);
  return names.get(text);
}

/**
 * Statements that are sent in one turn of the event loop leave in one write, which is the dearest part of each.
 * `onFailure` hears at once of a value that `pg` cannot send, of which Postgres never learns.
 */
export function runStatement(
  client: pg.PoolClient,
  text: string,
  values: unknown[],
  onFailure = (error: Error) => error,
): Promise<pg.QueryResult> {
  const { stream } = client.connection;
  if (!stream.writableCorked) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  return new Promise((resolve, reject) => {
    const query = new pg.Query(text, values, (error, result) => (error ? reject(onFailure(error)) : resolve(result)));
    client.query(Object.assign(query, { name: nameOf(text, values) }));
  });
}
