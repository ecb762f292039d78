import {convertIndexedToRgb, decode} from 'fast-png';
import type {DecodedPng} from 'fast-png';
import times from 'lodash/times';
import {MAX_SAMPLE, RGBA_CHANNEL_COUNT} from './rgbaImage';
import type {ImageSize, RgbaImage} from './rgbaImage';

const getMaxSample = ({depth}: DecodedPng): number => 2 ** depth - 1;

/** Grey samples narrower than a byte are packed like palette indices. */
const createGreyPalette = (png: DecodedPng): number[][] =>
  times(getMaxSample(png) + 1, sample => [
    (sample * MAX_SAMPLE) / getMaxSample(png),
    sample === png.transparency?.[0] ? 0 : MAX_SAMPLE,
  ]);

/** Gives every channel of every pixel its own element of `data`. */
const expandPalette = (png: DecodedPng): DecodedPng => {
  // A true-colour file may carry a suggested palette, which is not an index.
  if (png.channels > 1) {
    return png;
  }
  const palette = png.palette ?? (png.depth < 8 && createGreyPalette(png));
  if (!palette) {
    return png;
  }
  const data = convertIndexedToRgb({...png, palette});
  const channels = data.length / (png.width * png.height);
  return {...png, data, channels, depth: 8, transparency: undefined};
};

const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;

/** Reads the header only: decoding a large image takes many seconds. */
export const readPngSize = (bytes: Uint8Array): ImageSize => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return {
    width: view.getUint32(WIDTH_OFFSET),
    height: view.getUint32(HEIGHT_OFFSET),
  };
};

/** Decodes a PNG of any colour type and bit depth. Throws on a damaged file. */
export const decodePng = (bytes: Uint8Array): RgbaImage => {
  const png = expandPalette(decode(bytes));
  const {width, height, channels, transparency} = png;
  if (channels === RGBA_CHANNEL_COUNT && png.data instanceof Uint8Array) {
    return {width, height, data: png.data};
  }
  const isGrey = channels < 3;
  const hasAlpha = channels % 2 === 0;
  const scale = MAX_SAMPLE / getMaxSample(png);
  const readSample = (index: number): number =>
    Math.round((png.data[index] ?? 0) * scale);
  const readAlpha = (offset: number): number => {
    if (hasAlpha) {
      return readSample(offset + channels - 1);
    }
    const isTransparentColor = transparency?.every(
      (sample, channel) => sample === png.data[offset + channel],
    );
    return isTransparentColor ? 0 : MAX_SAMPLE;
  };

  const data = new Uint8Array(width * height * RGBA_CHANNEL_COUNT);
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const source = pixelIndex * channels;
    const target = pixelIndex * RGBA_CHANNEL_COUNT;
    data[target] = readSample(source);
    data[target + 1] = readSample(isGrey ? source : source + 1);
    data[target + 2] = readSample(isGrey ? source : source + 2);
    data[target + 3] = readAlpha(source);
  }
  return {width, height, data};
};
