import type * as Phone from './photo-picker.ts';

/** A phone's browser offers its camera inside the file chooser. */
export const PHOTO_SOURCES: typeof Phone.PHOTO_SOURCES = ['library'];

export const pickPhoto: typeof Phone.pickPhoto = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/jpeg,image/png' });
    input.oncancel = () => resolve('cancelled');
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { uri: URL.createObjectURL(file), file } : 'cancelled');
    };
    input.click();
  });
