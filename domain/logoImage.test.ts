import {encode as encodePng} from 'fast-png';
import type {ImageData} from 'fast-png';
import {decode as decodeJpeg, encode as encodeJpeg} from 'jpeg-js';
import fc from 'fast-check';
import times from 'lodash/times';
import {convertToLogoJpeg} from './logoImage';

const SIZE = 16;

const buildPng = (pixel: number[], options: Partial<ImageData> = {}) =>
  encodePng({
    width: SIZE,
    height: SIZE,
    channels: pixel.length,
    data: (options.depth === 16 ? Uint16Array : Uint8Array).from(
      times(SIZE * SIZE, () => pixel).flat(),
    ),
    ...options,
  });

/** 32 by 16, black on the left and white on the right. */
const buildJpeg = (orientation?: number) => {
  const image = {
    width: 32,
    height: 16,
    data: times(32 * 16 * 4, index => (index % 128 < 64 ? 0 : 255)),
    exifBuffer:
      orientation &&
      Buffer.from(
        `004d4d002a000000080001011200030000000100${String(orientation).padStart(2, '0')}000000000000`,
        'hex',
      ),
  };
  return encodeJpeg(image, 95).data;
};

const readFirstPixel = (jpeg: Uint8Array) =>
  Array.from(decodeJpeg(jpeg).data.subarray(0, 3));

describe('convertToLogoJpeg', () => {
  it.each([
    ['RGBA', buildPng([0, 0, 0, 0])],
    ['16-bit RGBA', buildPng([0, 0, 0, 0], {depth: 16})],
    ['grey with alpha', buildPng([0, 0])],
    ['indexed', buildPng([0], {palette: [[0, 0, 0, 0]]})],
  ])('turns a transparent %s PNG white', async (_colorType, png) => {
    expect(readFirstPixel(await convertToLogoJpeg(png))).toEqual([
      255, 255, 255,
    ]);
  });

  it('blends a half-transparent pixel with white', async () => {
    const jpeg = await convertToLogoJpeg(buildPng([0, 0, 0, 127]));

    expect(readFirstPixel(jpeg)).toEqual([128, 128, 128]);
  });

  it.each([
    ['RGB', buildPng([128, 128, 128])],
    ['grey', buildPng([128])],
    ['16-bit grey', buildPng([32896], {depth: 16})],
    ['indexed', buildPng([0], {palette: [[128, 128, 128]]})],
  ])('keeps the colour of an opaque %s PNG', async (_colorType, png) => {
    expect(readFirstPixel(await convertToLogoJpeg(png))).toEqual([
      128, 128, 128,
    ]);
  });

  it('unpacks a 1-bit PNG whose rows end inside a byte', async () => {
    const png = encodePng({
      width: 9,
      height: 9,
      depth: 1,
      channels: 1,
      data: Uint8Array.from(times(9, () => [0xff, 0x80]).flat()),
    });

    const {data} = decodeJpeg(await convertToLogoJpeg(png));

    expect(Math.min(...data)).toBe(255);
  });

  it('keeps the size of a JPEG without EXIF data', async () => {
    expect(decodeJpeg(await convertToLogoJpeg(buildJpeg()))).toMatchObject({
      width: 32,
      height: 16,
    });
  });

  it('rotates a JPEG by its EXIF orientation', async () => {
    expect(decodeJpeg(await convertToLogoJpeg(buildJpeg(6)))).toMatchObject({
      width: 16,
      height: 32,
    });
  });

  it('removes the EXIF data', async () => {
    const jpeg = await convertToLogoJpeg(buildJpeg(1));

    expect(Buffer.from(jpeg).includes('Exif')).toBe(false);
  });

  it('returns a plain Uint8Array, since Hermes has no Buffer', async () => {
    expect(Buffer.isBuffer(await convertToLogoJpeg(buildJpeg()))).toBe(false);
  });

  it('encodes 512 by 512 pixels of saturated noise in at most 500 kB', async () => {
    const samples = fc.sample(fc.noBias(fc.constantFrom(0, 255)), {
      seed: 1,
      numRuns: 512 * 512 * 3,
    });
    const png = encodePng({
      width: 512,
      height: 512,
      channels: 3,
      data: Uint8Array.from(samples),
    });

    expect((await convertToLogoJpeg(png)).length).toBeLessThanOrEqual(500_000);
  });

  it('rejects an image wider than 512 pixels', async () => {
    const png = encodePng({
      width: 513,
      height: 1,
      channels: 1,
      data: new Uint8Array(513),
    });

    await expect(convertToLogoJpeg(png)).rejects.toThrow('513x1');
  });

  it.each([
    ['an empty file', new Uint8Array()],
    ['a GIF', Buffer.from('GIF89a')],
    ['a truncated PNG', buildPng([1, 2, 3]).slice(0, 50)],
    ['a truncated JPEG', buildJpeg().slice(0, 200)],
  ])('rejects %s', async (_description, bytes) => {
    await expect(convertToLogoJpeg(bytes)).rejects.toThrow();
  });
});
