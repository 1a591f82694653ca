import { fireEvent, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import ImagePicker from 'react-native-image-crop-picker';
import { DateInput } from '../src/device/DateInput';
import { pickPhoto } from '../src/device/photo-picker';
import { shareFile } from '../src/device/share-file';
import { sharePhotos } from '../src/device/share-photos';

const PHOTOS = ['https://shop.test/front.jpg', 'https://shop.test/back.jpg'];

beforeEach(() => jest.clearAllMocks());

test('sharing saves every photo, copies the caption and opens the share sheet', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await sharePhotos(PHOTOS, 'Kupa ₺200')).toBe('shared');
  expect(Asset.create.mock.calls.map(([uri]) => File.disk.get(uri))).toEqual(PHOTOS);
  expect(setStringAsync).toHaveBeenCalledWith('Kupa ₺200');
  expect(File.disk.get(shareAsync.mock.lastCall[0])).toBe(PHOTOS[0]);
});

test('without the photo permission nothing is saved, copied or shared', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await sharePhotos(PHOTOS, 'Kupa ₺200')).toBe('denied');
  for (const effect of [Asset.create, setStringAsync, shareAsync]) expect(effect).not.toHaveBeenCalled();
});

test('a shared statement keeps its byte order mark', async () => {
  await shareFile('statement.csv', new Blob(['\ufeffa;b'], { type: 'text/csv; charset=utf-8' }));
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri, mimeType]).toEqual(['file:///cache/statement.csv', 'text/csv']);
  expect([...new Uint8Array(File.disk.get(uri))]).toEqual([0xef, 0xbb, 0xbf, 97, 59, 98]);
});

test.each(['/tmp/receipt.jpg', 'file:///tmp/receipt.jpg'])(
  'a receipt picked as %s is a compressed JPEG file',
  async (path) => {
    ImagePicker.openPicker.mockResolvedValue({ path });
    expect(await pickPhoto('library')).toMatchObject({ file: { uri: 'file:///tmp/receipt.jpg' } });
    expect(ImagePicker.openPicker.mock.lastCall[0]).toMatchObject({ forceJpg: true, compressImageMaxWidth: 2000 });
  },
);

test.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_CAMERA_PERMISSION', 'denied'],
])('the camera answering %s is no failure', async (code, outcome) => {
  ImagePicker.openCamera.mockRejectedValue(Object.assign(new Error(code), { code }));
  expect(await pickPhoto('camera')).toBe(outcome);
});

test('the calendar gives the day that was tapped, in the business time zone', async () => {
  const onChange = jest.fn();
  await render(<DateInput label="Date" day="2027-01-06" text="6 Jan" onChange={onChange} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Date, 6 Jan' }));
  const [calendar] = screen.container.queryAll(({ type }) => type === 'DateTimePicker');
  await fireEvent(calendar, 'valueChange', {}, new Date('2027-01-05T00:00:00+03:00'));
  expect(onChange).toHaveBeenCalledWith('2027-01-05');
});
