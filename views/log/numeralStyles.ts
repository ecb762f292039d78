import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import type {TextStyle} from 'react-native';
import {sizes} from '../../helpers/metrics';
import {typography} from '../../helpers/typography';

/** A slate that does not fit at this size wraps. */
const MIN_SLATE_FONT_SIZE = 16;
const MIN_TAKE_FONT_SIZE = 30;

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

const getTextWidth = (text: string): number =>
  sumBy([...text], getCharacterWidth);

const getStyle = (fittingSize: number, minSize: number): TextStyle => {
  const {fontSize, lineHeight, letterSpacing} = typography.slate;
  const scale = clamp(Math.floor(fittingSize), minSize, fontSize) / fontSize;
  return {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: letterSpacing * scale,
  };
};

/** Shrinks the slate and the take together until they fit in `availableWidth` points. */
export const getNumeralStyles = (
  slateText: string,
  takeText: string,
  availableWidth: number,
): {slateStyle: TextStyle; takeStyle: TextStyle} => {
  const sharedSize = availableWidth / getTextWidth(slateText + takeText);
  const takeWidth = Math.max(
    sizes.touchTarget,
    getTextWidth(takeText) * Math.max(sharedSize, MIN_TAKE_FONT_SIZE),
  );
  const fittingSize =
    slateText === ''
      ? sharedSize
      : Math.min(
          sharedSize,
          (availableWidth - takeWidth) / getTextWidth(slateText),
        );
  return {
    slateStyle: getStyle(fittingSize, MIN_SLATE_FONT_SIZE),
    takeStyle: getStyle(fittingSize, MIN_TAKE_FONT_SIZE),
  };
};
