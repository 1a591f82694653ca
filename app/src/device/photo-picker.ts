import { File } from 'expo-file-system';
import ImagePicker from 'react-native-image-crop-picker';

/** `uri` can be shown as a preview; `file` is what is uploaded. */
export type PickedPhoto = { uri: string; file: Blob };

export const PHOTO_SOURCES: readonly ('camera' | 'library')[] = ['camera', 'library'];

/** A JPEG that keeps a receipt readable in well under a megabyte, whatever the camera made. */
const COMPRESSED = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: 2000,
  compressImageMaxHeight: 2000,
  compressImageQuality: 0.8,
} as const;

export async function pickPhoto(source: 'camera' | 'library'): Promise<PickedPhoto | 'cancelled' | 'denied'> {
  try {
    const { path } = await (source === 'camera'
      ? ImagePicker.openCamera(COMPRESSED)
      : ImagePicker.openPicker(COMPRESSED));
    // iOS gives a bare path, Android a file address.
    const uri = path.startsWith('/') ? `file://${path}` : path;
    return { uri, file: new File(uri) };
  } catch (error) {
    const code = error instanceof Object && 'code' in error ? error.code : undefined;
    if (code === 'E_PICKER_CANCELLED') return 'cancelled';
    if (code === 'E_NO_LIBRARY_PERMISSION' || code === 'E_NO_CAMERA_PERMISSION') return 'denied';
    throw error;
  }
}
