import sharp from 'sharp';

export const THUMBNAIL_MIME = 'image/webp';
export const THUMBNAIL_SOURCE_MIMES = new Set(['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif']);

const THUMBNAIL_SIZE_PIXELS = 720;
// Bounds the memory that a small, highly compressed file can claim when decoded.
const MAX_INPUT_PIXELS = 64_000_000;

interface DecodedImage {
  /** The original's dimensions as displayed, after its EXIF rotation. */
  width: number;
  height: number;
  thumbnail: Buffer;
}

/** Returns undefined for an image that is corrupt or has too many pixels; it is then kept as a plain file. */
export async function decodeImage(content: Buffer): Promise<DecodedImage | undefined> {
  try {
    const image = sharp(content, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' });
    const { width, height } = (await image.metadata()).autoOrient;
    const thumbnail = await image
      .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .webp({ effort: 2 })
      .toBuffer();
    return { width, height, thumbnail };
  } catch {
    return undefined;
  }
}
