import type {Take} from '../domain/rows';
import {getFlagCodes} from './clips';
import type {Clip} from './clips';

const ASCII_EQUIVALENTS = new Map([
  ['⅓', '1/3'],
  ['½', '1/2'],
  ['⅔', '2/3'],
  ['¼', '1/4'],
  ['¾', '3/4'],
  ['′', "'"],
  ['″', '"'],
  ['→', 'to'],
  ['∞', 'inf'],
  ['−', '-'],
  ['–', '-'],
]);

/** Replaces the typographic symbols of a formatted setting, for importers. */
export const convertToAscii = (text: string): string =>
  text.replace(/[^ -~]/g, symbol => ASCII_EQUIVALENTS.get(symbol) ?? symbol);

/** `−5°` gives `-5` and `+2°` gives `2`; any other text is kept. */
export const formatPlainTilt = ({take}: Clip): string =>
  convertToAscii(take.tilt ?? '').replace(/^\+?(-?[\d.]+)°$/, '$1');

/** The focal length that the take was shot at, if it is known. */
export const getFocalMm = ({take, lens}: Clip): number | null =>
  lens?.focalMaxMm === null ? lens.focalMm : lens && take.focalMm;

/** Neither layout has a column for flags, so they precede the note. */
export const formatFlagsAndNotes = (take: Take): string =>
  [getFlagCodes(take).join(', '), take.notes].filter(Boolean).join(' - ');
