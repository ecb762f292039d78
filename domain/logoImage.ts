import {readOrientationCode} from '@ginpei/exif-orientation';
import {hasPngSignature} from 'fast-png';
import {decode, encode} from 'jpeg-js';
import {MAX_LOGO_BYTES, MAX_LOGO_PIXELS} from './limits';
import {decodePng, readPngSize} from './pngImage';
import {applyExifOrientation, flattenOntoWhite} from './rgbaImage';
import type {ImageSize, RgbaImage} from './rgbaImage';

/** At this quality, noise at the maximum size stays under `MAX_LOGO_BYTES`. */
const JPEG_QUALITY = 80;
/** Stops the decoder at the header of an image that the picker did not scale. */
const MAX_JPEG_MEGAPIXELS = 1;

const assertLogoSize = ({width, height}: ImageSize): void => {
  if (Math.max(width, height) > MAX_LOGO_PIXELS) {
    throw new RangeError(
      `Image size ${width}x${height} exceeds ${MAX_LOGO_PIXELS} px a side`,
    );
  }
};

const decodeOpaquePng = (bytes: Uint8Array): RgbaImage => {
  assertLogoSize(readPngSize(bytes));
  return flattenOntoWhite(decodePng(bytes));
};

const decodeJpeg = async (bytes: Uint8Array): Promise<RgbaImage> => {
  const image = decode(bytes, {
    useTArray: true,
    maxResolutionInMP: MAX_JPEG_MEGAPIXELS,
  });
  assertLogoSize(image);
  // `readOrientationCode` reads past the end of a file with no EXIF segment.
  return 'exifBuffer' in image && image.exifBuffer
    ? applyExifOrientation(
        image,
        await readOrientationCode(bytes.slice().buffer),
      )
    : image;
};

/**
 * Converts a picked PNG or JPEG to an upright, opaque, baseline JPEG with no
 * metadata, so a photo's location never reaches a report. Rejects when `bytes`
 * is damaged, of another format or larger than `MAX_LOGO_PIXELS` a side.
 */
export const convertToLogoJpeg = async (
  bytes: Uint8Array,
): Promise<Uint8Array> => {
  const {width, height, data} = hasPngSignature(bytes)
    ? decodeOpaquePng(bytes)
    : await decodeJpeg(bytes);
  const jpeg: Uint8Array = encode({width, height, data}, JPEG_QUALITY).data;
  if (jpeg.length > MAX_LOGO_BYTES) {
    throw new RangeError(
      `JPEG size ${jpeg.length} exceeds ${MAX_LOGO_BYTES} bytes`,
    );
  }
  return jpeg;
};
