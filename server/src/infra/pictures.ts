import { ApiError, LIMITS } from '@reseller/core';
import sharp, { type Sharp } from 'sharp';

// Each picture is read once, so a cache would only hold memory.
sharp.cache(false);

/** How a JPEG, a PNG and a WebP begin, in hex. No other decoder, such as SVG's, is shown bytes from outside. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

export interface Rendition {
  format: 'jpeg' | 'webp';
  /** A smaller picture is not enlarged. */
  longestSidePx: number;
}

/** Judges the bytes by their content, and answers them upright and re-encoded, without any metadata. */
export async function reencodePicture(bytes: Buffer, { format, longestSidePx }: Rendition): Promise<Buffer> {
  const picture = await openPicture(bytes);
  return picture
    .autoOrient()
    .resize(longestSidePx, longestSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toFormat(format, { quality: 85 })
    .toBuffer()
    .catch(refuseDamaged);
}

async function openPicture(bytes: Buffer): Promise<Sharp> {
  if (bytes.length > LIMITS.imageBytes)
    throw new ApiError('too_large', `The picture is larger than ${LIMITS.imageBytes / 1e6} MB`);
  if (!SIGNATURES.test(bytes.toString('hex', 0, 12)))
    throw new ApiError('unsupported_file', 'The file is not a JPEG, PNG or WebP picture');
  const picture = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuseDamaged);
  if (width * height > LIMITS.imagePixels)
    throw new ApiError('too_large', `The picture has more than ${LIMITS.imagePixels / 1e6} million pixels`);
  return picture;
}

function refuseDamaged(): never {
  throw new ApiError('unreadable_file', 'The picture is damaged or cut short');
}
