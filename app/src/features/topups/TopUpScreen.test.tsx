import { screen } from '@testing-library/react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { goTo, pass, press, startApp, type } from '../../../test/support/phone.tsx';
import { fakeServer } from '../../../test/support/server.ts';

const UPLOAD = 'POST /top-ups/transfers';
const NOTICE = {
  id: 'notice',
  method: 'transfer',
  status: 'pending',
  amount: '250.00',
  createdAt: '2027-01-06T08:00:00Z',
};

async function openTopUp(card = 'none') {
  const server = fakeServer({
    'GET /top-ups/methods': () => ({ transfer: null, card }),
    'GET /top-ups/notice': () => NOTICE,
  });
  await startApp();
  await goTo('TopUp');
  await screen.findByLabelText('Amount');
  return server;
}

test('a receipt is retried three times, the form outlives the failure, and every try has the same key', async () => {
  const server = await openTopUp();
  expect(screen.queryByText('Card')).toBeNull();
  ImagePicker.openPicker.mockResolvedValue({ path: '/tmp/receipt.jpg' });
  await type('Amount', '250');
  await type('Sender name', 'Ayşe Yılmaz');
  await press('Choose a photo');
  server.routes[UPLOAD] = () => Promise.reject(new TypeError('Network request failed'));
  await press(/Send notice/);
  await pass(10_000);
  await screen.findByText("Can't connect, try again");
  expect(server.callsTo(UPLOAD)).toHaveLength(4);

  server.routes[UPLOAD] = () => NOTICE;
  await press(/Send notice/);
  await screen.findByText('Pending');
  const tries = server.callsTo(UPLOAD);
  expect(tries.map(({ body }) => body.uri)).toEqual(Array(5).fill('file:///tmp/receipt.jpg'));
  expect([...new Set(tries.map(({ headers }) => headers['idempotency-key']))]).toEqual([expect.any(String)]);
});

test('a denied camera points to Settings, and no notice goes without a receipt', async () => {
  const server = await openTopUp();
  ImagePicker.openCamera.mockRejectedValue(Object.assign(new Error(), { code: 'E_NO_CAMERA_PERMISSION' }));
  await type('Amount', '250');
  await type('Sender name', 'Ayşe Yılmaz');
  await press('Take a photo');
  await screen.findByRole('button', { name: 'Open Settings' });
  await press(/Send notice/);
  await screen.findByText('Add a photo of the receipt.');
  expect(server.callsTo(UPLOAD)).toEqual([]);
});

test('an unreachable card gateway disables paying until a retry finds it back', async () => {
  const server = await openTopUp('unreachable');
  await press('Card', 'radio');
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  server.routes['GET /top-ups/methods'] = () => ({ transfer: null, card: 'available' });
  await press('Try again');
  await screen.findByRole('button', { name: 'Pay', disabled: false });
});
