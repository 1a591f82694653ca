import { monthBefore, today } from '@reseller/core';
import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { goTo, press, startApp } from '../../../test/support/phone.tsx';
import { fakeServer } from '../../../test/support/server.ts';

const CSV = '\ufeffdate,type,reference,debit,credit,balance\r\n';

test("Export hands the chosen month's CSV, in the phone's locale, to the share sheet", async () => {
  fakeServer({
    'GET /statement': () => ({ opening: '0', closing: '0', debits: '0', credits: '0', items: [], nextCursor: null }),
    'GET /statement.csv': () => new Response(CSV, { headers: { 'content-type': 'text/csv' } }),
  });
  const fetched = jest.spyOn(globalThis, 'fetch');
  await startApp();
  await goTo('Statement');
  await press('Last month', 'radio');
  await press('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const { from, to } = monthBefore(today());
  expect(fetched).toHaveBeenCalledWith(
    expect.stringContaining(`.csv?from=${from}&to=${to}&locale=en-GB`),
    expect.anything(),
  );
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri, mimeType]).toEqual([`file:///cache/statement_${from}_${to}.csv`, 'text/csv']);
  expect(Buffer.from(File.disk.get(uri)).toString()).toBe(CSV);
});
