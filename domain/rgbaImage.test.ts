import {applyExifOrientation} from './rgbaImage';

/** Two rows, `1 2 3` and `4 5 6`, in the red channel. */
const IMAGE = {
  width: 3,
  height: 2,
  data: Uint8Array.from([1, 2, 3, 4, 5, 6].flatMap(red => [red, 0, 0, 255])),
};

describe('applyExifOrientation', () => {
  it.each([
    [1, '123456'],
    [2, '321654'],
    [3, '654321'],
    [4, '456123'],
    [5, '142536'],
    [6, '415263'],
    [7, '635241'],
    [8, '362514'],
  ])('reorders the pixels for orientation %i', (orientation, expected) => {
    const {data} = applyExifOrientation(IMAGE, orientation);

    expect(data.filter((_sample, index) => index % 4 === 0).join('')).toBe(
      expected,
    );
  });
});
