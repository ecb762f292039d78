import sumBy from 'lodash/sumBy';
import {typography} from '../../helpers/typography';

const MIN_FONT_SIZE = 18;

/** Upper bounds of Inter Bold's advance widths, in em. */
const getCharacterWidth = (character: string): number => {
  if (/[ /.]/.test(character)) {
    return 0.34;
  }
  if (/\d/.test(character)) {
    return 0.66;
  }
  return /[A-LN-VX-Z]/.test(character) ? 0.78 : 1.04;
};

/** The largest size, up to the slate's, at which `text` fits in `availableWidth` points. */
export const getSlateFontSize = (
  text: string,
  availableWidth: number,
): number =>
  Math.max(
    MIN_FONT_SIZE,
    Math.min(
      typography.slate.fontSize,
      Math.floor(availableWidth / sumBy([...text], getCharacterWidth)),
    ),
  );
