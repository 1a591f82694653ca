import { setStringAsync } from 'expo-clipboard';
import { shareFile } from './share-file';
import type * as Phone from './share-photos.ts';

/** A browser copies the caption and downloads the photos. */
export const sharePhotos: typeof Phone.sharePhotos = async (urls, caption) => {
  await setStringAsync(caption);
  for (const [index, url] of urls.entries()) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`A photo could not be fetched: HTTP ${response.status}`);
    await shareFile(`photo-${index + 1}`, await response.blob());
  }
  return 'shared';
};
