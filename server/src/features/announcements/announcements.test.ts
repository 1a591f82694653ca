import { expect, test } from 'vitest';
import { refusal } from '../../../test/support/client.ts';
import { eventually, startWorld } from '../../../test/support/world.ts';

const world = await startWorld({ worker: false });
const post = (title) =>
  world.staff.api('POST /admin/announcements', { body: { title, body: 'The warehouse is closed.' } });
const noticesOf = async (member) => (await member.api('GET /notifications')).items;

test('an announcement reaches everyone live, with one notification each, and each member has their own read mark', async () => {
  const [reader, other] = [await world.reseller(), await world.customer()];
  const sockets = [await reader.socket(), await other.socket()];
  const { id } = await post('Holiday');
  for (const { events } of sockets) await eventually(() => expect(events).toContainEqual({ type: 'announcement', id }));
  await Promise.all([1, 2].map(() => reader.api('PUT /announcements/{id}/read', { params: { id } })));

  for (const [member, read] of [
    [reader, true],
    [other, false],
  ]) {
    expect((await member.api('GET /announcements')).items).toMatchObject([{ id, title: 'Holiday', read }]);
    expect(await noticesOf(member)).toMatchObject([
      { kind: 'announcement', params: { title: 'Holiday' }, targetId: id, read },
    ]);
  }
});

test('a correction rewords the notification, and a withdrawal takes it away', async () => {
  const member = await world.reseller();
  const params = { id: (await post('Holidy')).id };
  await member.api('PUT /announcements/{id}/read', { params });
  await world.staff.api('PUT /admin/announcements/{id}', {
    params,
    body: { title: 'Holiday', body: 'Back on Monday.' },
  });
  expect(await member.api('GET /announcements/{id}', { params })).toMatchObject({
    body: 'Back on Monday.',
    read: true,
  });
  expect(await noticesOf(member)).toMatchObject([{ params: { title: 'Holiday' } }]);

  await world.staff.api('DELETE /admin/announcements/{id}', { params });
  expect(await noticesOf(member)).toEqual([]);
  for (const route of ['GET /announcements/{id}', 'PUT /announcements/{id}/read']) {
    expect((await refusal(member.api(route, { params }))).code).toBe('not_found');
  }
});
