import { API_PREFIX } from '@reseller/core';

export type ImageSize = 'thumb.webp' | 'large.webp' | 'full.jpg';

/** Relative to the server. */
export const imageUrl = (imageId: string, size: ImageSize): string => `${API_PREFIX}/images/${imageId}/${size}`;

export const thumbnailUrlOf = (imageId: string | null | undefined): string | null =>
  imageId ? imageUrl(imageId, 'thumb.webp') : null;
