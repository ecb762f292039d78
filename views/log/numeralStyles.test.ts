import {getNumeralStyles} from './numeralStyles';

test.each([200, 231, 247.5, 342])(
  'the take is full size beside an empty slate in %d points',
  width => {
    expect(getNumeralStyles('', '1', width).takeStyle.fontSize).toBe(60);
  },
);
