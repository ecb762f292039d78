export interface ImageSize {
  width: number;
  height: number;
}

/** Pixels in rows from the top, each as four bytes: red, green, blue, alpha. */
export interface RgbaImage extends ImageSize {
  data: Uint8Array;
}

export const RGBA_CHANNEL_COUNT = 4;
export const MAX_SAMPLE = 255;

/** Blends each pixel with white by its alpha, since JPEG has no transparency. */
export const flattenOntoWhite = (image: RgbaImage): RgbaImage => {
  const data = new Uint8Array(image.data.length).fill(MAX_SAMPLE);
  for (let offset = 0; offset < data.length; offset += RGBA_CHANNEL_COUNT) {
    const opacity = (image.data[offset + 3] ?? 0) / MAX_SAMPLE;
    for (let index = offset; index < offset + 3; index++) {
      const sample = image.data[index] ?? 0;
      data[index] = Math.round(MAX_SAMPLE + (sample - MAX_SAMPLE) * opacity);
    }
  }
  return {...image, data};
};

interface PixelTransform {
  isTransposed: boolean;
  isSourceXReversed: boolean;
  isSourceYReversed: boolean;
}

/** Orientations 2 to 8 of the EXIF standard; 1 is upright. */
const getPixelTransform = (orientation: number): PixelTransform => ({
  isTransposed: orientation >= 5,
  isSourceXReversed: [2, 3, 7, 8].includes(orientation),
  isSourceYReversed: [3, 4, 6, 7].includes(orientation),
});

/** Rotates and mirrors the pixels, since a PDF ignores the EXIF orientation. */
export const applyExifOrientation = (
  image: RgbaImage,
  orientation: number,
): RgbaImage => {
  if (orientation < 2 || orientation > 8) {
    return image;
  }
  const {isTransposed, isSourceXReversed, isSourceYReversed} =
    getPixelTransform(orientation);
  const width = isTransposed ? image.height : image.width;
  const height = isTransposed ? image.width : image.height;
  const source = new Uint32Array(image.data.slice().buffer);
  const pixels = source.map((_pixel, index) => {
    const column = index % width;
    const row = Math.floor(index / width);
    const x = isTransposed ? row : column;
    const y = isTransposed ? column : row;
    const sourceX = isSourceXReversed ? image.width - 1 - x : x;
    const sourceY = isSourceYReversed ? image.height - 1 - y : y;
    return source[sourceY * image.width + sourceX] ?? 0;
  });
  return {width, height, data: new Uint8Array(pixels.buffer)};
};
