import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { press, startApp, type } from '../../../test/support/phone.tsx';
import { fakeServer } from '../../../test/support/server.ts';
import { queryClient } from '../../api/index.ts';
import { navigationRef } from '../../navigation/open-target.ts';

const MUG = {
  id: 'mug',
  name: 'Seramik Kupa',
  description: 'El yapımı.',
  brand: 'Lodos',
  attributes: {},
  shippingCost: '10.00',
  vatPct: 20,
  isFavorite: false,
  images: ['front', 'back'].map((id) => ({ id, url: `/${id}.webp`, jpegUrl: `/${id}.jpg` })),
  variants: [
    { id: 'white', sku: 'KUPA', barcode: '869', options: {}, resellerPrice: '100.00', stock: 7, salePrice: null },
  ],
};

async function openMug() {
  fakeServer({
    'GET /products/mug': () => MUG,
    'GET /products/mug/terms': () => ({ commissionPct: '15', platforms: [] }),
    'GET /listings': () => ({ items: [], nextCursor: null }),
  });
  await startApp();
  await act(() => navigationRef.navigate('Product', { id: 'mug' }));
  await screen.findByText('Enter a sale price to see your profit.');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

test('typing a price re-renders only its field and the profit', async () => {
  await openMug();
  await type('Sale price', '20');
  // The kit's text builds a new style whenever it renders.
  const texts = () => screen.getAllByText(/./);
  const stylesBefore = new Set(texts().map(({ props }) => props.style));

  await type('Sale price', '200');

  const [still, rendered] = [true, false].map((same) =>
    texts()
      .filter(({ props }) => stylesBefore.has(props.style) === same)
      .flatMap(({ children }) => children.filter((child) => typeof child === 'string' && /[a-z]/i.test(child))),
  );
  expect(screen.getByTestId('profit')).toHaveTextContent('+₺60.00');
  expect(rendered).toEqual(['Sale price', 'Profit', 'Reseller price', 'Commission (15%)', 'Shipping']);
  expect(still).toEqual(expect.arrayContaining(['Seramik Kupa', 'El yapımı.', 'Share to social', 'Add to My Store']));
});

test('sharing asks for a price, then saves the photos and copies the name with that price', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await openMug();
  await press(/Share to social/);
  await screen.findByText('Fill this in.');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  await type('Sale price', '249,90');
  await press(/Share to social/);
  await screen.findByText(/The caption is copied/);
  expect(setStringAsync).toHaveBeenCalledWith('Seramik Kupa\n₺249.90');
  const saved = Asset.create.mock.calls.map(([uri]) => File.disk.get(uri).split('/').at(-1));
  expect(saved).toEqual(['front.jpg', 'back.jpg']);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('without the photo permission, sharing says why and links to Settings', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openMug();
  await type('Sale price', '200');
  await press(/Share to social/);
  await screen.findByText(/Allow access to your photos/);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(shareAsync).not.toHaveBeenCalled();
});
