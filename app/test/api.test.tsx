import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, renderHook, waitFor } from '@testing-library/react-native';
import {
  endSession,
  queryClient,
  startSession,
  useApiMutation,
  useApiQuery,
  useLiveUpdates,
  usePagedQuery,
} from '../src/api/index.ts';
import { fakeServer, SESSION } from './support/server.ts';

const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => startSession(SESSION));

afterEach(async () => {
  await cleanup();
  await endSession(null);
});

async function watchOrders(routes?) {
  const server = fakeServer({
    'GET /orders/a': () => ({}),
    'GET /orders/b': () => ({}),
    'GET /categories': () => ({}),
    ...routes,
  });
  const { result } = await renderHook(
    () => {
      useLiveUpdates();
      useApiQuery('GET /categories', { topic: 'catalog' });
      useApiQuery('GET /orders/{id}', { topic: 'order', params: { id: 'b' } });
      return useApiQuery('GET /orders/{id}', { topic: 'order', params: { id: 'a' } }).data;
    },
    { wrapper },
  );
  async function fetchedBy(happening) {
    await pass(100);
    server.calls.length = 0;
    await act(async () => happening());
    await pass(100);
    return server.calls.map(({ route }) => route).sort();
  }
  return { server, result, fetchedBy };
}

test('a socket event refetches only what it concerns, and polling takes over while the socket is down', async () => {
  const { server, fetchedBy } = await watchOrders();
  const bothOrders = ['GET /orders/a', 'GET /orders/b'];
  expect(await fetchedBy(() => server.announce({ type: 'ready' }))).toEqual(bothOrders);
  expect(await fetchedBy(() => server.announce({ type: 'order', id: 'a' }))).toEqual(['GET /orders/a']);
  expect(await fetchedBy(() => server.announce({ type: 'wallet' }))).toEqual([]);
  expect(await fetchedBy(() => jest.advanceTimersByTime(5000))).toEqual([]);

  server.sockets[0].onclose({ code: 1006 });
  expect(await fetchedBy(() => jest.advanceTimersByTime(5000))).toEqual(bothOrders);
  expect(server.sockets).toHaveLength(2);
});

test('a change announced while an older reply is on its way is not lost', async () => {
  const slow = Promise.withResolvers();
  const replies = [slow.promise, { status: 'shipped' }];
  const { server, result } = await watchOrders({ 'GET /orders/a': () => replies.shift() });
  await act(() => server.announce({ type: 'order', id: 'a' }));
  slow.resolve({ status: 'new' });
  await waitFor(() => expect(result.current).toEqual({ status: 'shipped' }));
});

/** Ten pages of three listings, newest first, all loaded. */
async function watchListings() {
  const ids = Array.from({ length: 30 }, (_, index) => 30 - index);
  const server = fakeServer({
    'GET /listings': ({ query: { cursor = 99 } }) => {
      const rest = ids.filter((id) => id < Number(cursor));
      return { items: rest.slice(0, 3), nextCursor: rest.length > 3 ? String(rest[2]) : null };
    },
  });
  const { result: list } = await renderHook(
    () => {
      useLiveUpdates();
      return usePagedQuery('GET /listings', { topic: 'listing', query: { platform: 'n11' } });
    },
    { wrapper },
  );
  async function cursorsReadBy(happening) {
    server.calls.length = 0;
    await act(async () => happening());
    await pass(10);
    return server.calls.map(({ query }) => query.cursor);
  }
  async function loadAll() {
    while (list.current.hasMore) await cursorsReadBy(list.current.loadMore);
  }
  await pass(10);
  await loadAll();
  return { ids, list, loadAll, cursorsReadBy, announce: (id) => server.announce({ type: 'listing', id }) };
}

test('a change rereads two pages of a long list, and scrolling away from them skips and repeats no row', async () => {
  const { ids, list, loadAll, cursorsReadBy, announce } = await watchListings();
  expect(await cursorsReadBy(() => list.current.scrolledTo(ids.indexOf(15)))).toEqual([]);
  expect(await cursorsReadBy(() => announce('trendyol'))).toEqual([]);

  ids.splice(ids.indexOf(14), 1);
  ids.unshift(31);
  expect(await cursorsReadBy(() => announce('n11'))).toEqual(['16', '12']);
  await loadAll();
  expect(list.current.items).toEqual(ids.slice(1));

  expect(await cursorsReadBy(() => list.current.scrolledTo(0))).toEqual([undefined, '29']);
  await loadAll();
  expect(list.current.items).toEqual(ids);
});

test('a hundred changes at once cost two refreshes', async () => {
  const { list, cursorsReadBy, announce } = await watchListings();
  list.current.scrolledTo(0);
  const burst = () => Array(100).fill('n11').forEach(announce);
  expect(await cursorsReadBy(burst)).toEqual([undefined, '28', undefined, '28']);
});

test('a submission keeps its idempotency key until it is answered, and the next one gets its own', async () => {
  const outcomes = ['lost', 'answered', 'lost', 'answered'];
  const server = fakeServer({
    'POST /top-ups/cards': () => (outcomes.shift() === 'lost' ? Promise.reject(new TypeError('No network')) : {}),
  });
  const { result } = await renderHook(() => useApiMutation('POST /top-ups/cards'), { wrapper });
  for (const amount of ['100', '100', '100', '250']) {
    await act(() => result.current.mutateAsync({ body: { amount } }).catch(() => undefined));
  }
  const [lost, repeat, next, edited] = server.calls.map(({ headers }) => headers['idempotency-key']);
  expect(repeat).toBe(lost);
  expect(new Set([repeat, next, edited]).size).toBe(3);
});

test('only what is marked reaches the disk, and a save that falls due after sign-out writes nothing', async () => {
  fakeServer({ 'GET /dashboard': () => ({ balance: '50.00' }), 'GET /sessions': () => ({ items: ['Old tablet'] }) });
  const { result } = await renderHook(
    () => {
      useApiQuery('GET /sessions', { topic: 'account' });
      return useApiQuery('GET /dashboard', { topic: 'wallet', keepOffline: true });
    },
    { wrapper },
  );
  const onDisk = () => AsyncStorage.getItem(`cache:${SESSION.user.id}`);
  await pass(3000);
  expect(await onDisk()).toContain('50.00');
  expect(await onDisk()).not.toContain('Old tablet');

  await act(() => result.current.refetch());
  await act(() => result.current.refetch());
  await cleanup();
  await endSession(null);
  await pass(3000);
  expect(await onDisk()).toBeNull();
});
