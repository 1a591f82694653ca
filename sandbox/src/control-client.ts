import { ControlError } from './simulator.ts';

/** Calls a route under `/control`, and throws what it refuses. */
export async function callControl<Reply>(
  sandboxUrl: string,
  method: string,
  path: string,
  body?: object,
): Promise<Reply> {
  const response = await fetch(`${sandboxUrl}/control${path}`, {
    method,
    headers: { 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (response.ok) return (await response.json()) as Reply;
  const { error } = (await response.json()) as { error: { message: string } };
  throw new ControlError(400, `${method} ${path}: ${error.message}`);
}
