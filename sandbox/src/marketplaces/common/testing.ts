import { startSandbox } from '../../server.ts';

/** A sandbox of its own for one test, with one seller, spoken to over raw HTTP. */
export async function openShop(platform: string) {
  const sandbox = await startSandbox();
  async function send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const response = await fetch(`${sandbox.url}/${path}`, {
      method,
      headers: { 'content-type': 'application/json', ...headers },
      body: body === undefined || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: isJson && text ? JSON.parse(text) : undefined,
    };
  }
  const { id, keys } = (await send('POST', `control/${platform}/sellers`, {})).body;
  return {
    url: sandbox.url,
    keys,
    send,
    control: (method: string, path: string, body?: unknown) =>
      send(method, `control/${platform}/sellers/${id}/${path}`, body),
    advance: (advanceMs: number) => send('POST', 'control/clock', { advanceMs }),
    [Symbol.asyncDispose]: sandbox.close,
  };
}
