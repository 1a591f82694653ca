import { expect, test } from 'vitest';
import { createPlatformHttp } from './http.ts';
import { streetAddress } from './orders.ts';
import { allRows, cursorPages } from './paging.ts';
import { HOUR_MS, timeOf } from './time.ts';

/** A platform that gives every request the same answer. */
function answering(statusCode, headers = {}, hooks = {}) {
  const sent = [];
  async function request(_url, { method }) {
    sent.push(method);
    return { statusCode, headers, body: new Response('') };
  }
  const http = createPlatformHttp({ outbound: { request }, hooks, speed: 1000, timeoutMs: 1000, secrets: [] });
  return { sent, send: (method) => http.send({ method, url: 'https://shop.example/' }) };
}

test('after a 5xx a read is tried again, and a write or a refusal is not', async () => {
  const down = answering(500);
  for (const method of ['GET', 'POST']) await expect(down.send(method)).rejects.toMatchObject({ kind: 'unavailable' });
  expect(down.sent).toEqual(['GET', 'GET', 'GET', 'POST']);

  const refusing = answering(500, {}, { isRefusal: () => true });
  expect(await refusing.send('GET')).toMatchObject({ status: 500, ok: false });
  expect(refusing.sent).toEqual(['GET']);
});

test('a host that asks for a year of rest gets an hour', async () => {
  const { send } = answering(429, { 'retry-after': '31536000' });
  await expect(send('GET')).rejects.toMatchObject({ kind: 'throttled', retryAfterMs: HOUR_MS });
});

test('a list that never ends fails, and does not pass for a whole one', async () => {
  const endless = cursorPages(async () => ({ rows: [1], next: 'again' }));
  await expect(allRows(endless)).rejects.toMatchObject({ kind: 'unreadable' });
});

test("a time with no zone is Turkey's, and the year 1 is no deadline", () => {
  for (const text of ['2027-01-06 12:00', '2027-01-06T12:00:00', '2027-01-06T09:00:00Z', '2027-01-06T10:00:00+01:00']) {
    expect(timeOf(text)).toEqual(new Date('2027-01-06T09:00:00Z'));
  }
  for (const text of ['0001-01-01T00:00:00', '', null, 'soon']) expect(timeOf(text)).toBeUndefined();
});

test('an address names its neighbourhood once', () => {
  expect(streetAddress('Moda Mah.', 'Lale Sk. 4')).toBe('Moda Mah., Lale Sk. 4');
  expect(streetAddress('Moda Mah.', 'Moda Mah. Lale Sk. 4')).toBe('Moda Mah. Lale Sk. 4');
});
