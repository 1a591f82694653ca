import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

const ADD_ONLY = true;

/**
 * Saves JPEG photos to the library, copies the caption and opens the share sheet. The sheet takes one file, so the
 * social app gets the first photo and finds the others in the library.
 */
export async function sharePhotos(urls: readonly string[], caption: string): Promise<'shared' | 'denied'> {
  const { granted } = await requestPermissionsAsync(ADD_ONLY);
  if (!granted) return 'denied';
  const files = await Promise.all(
    urls.map((url, index) =>
      File.downloadFileAsync(url, new File(Paths.cache, `photo-${index + 1}.jpg`), { idempotent: true }),
    ),
  );
  for (const file of files) await Asset.create(file.uri);
  await setStringAsync(caption);
  if (files[0]) await shareAsync(files[0].uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  return 'shared';
}
