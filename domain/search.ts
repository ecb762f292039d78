import deburr from 'lodash/deburr';
import type {Lens, RowsById, Take} from './rows';
import {formatSlateLabel} from './slate';
import {formatClip, formatFocalLength, TAKE_FLAG_CODES} from './takeLabels';

export type Predicate<Item> = (item: Item) => boolean;

/** A longer list of lenses gets a search field. */
export const MAX_UNSEARCHED_LENS_COUNT = 24;

/** Lower case without accents, with one space before every word. */
const normalizeSearchText = (text: string): string =>
  ` ${deburr(text).toLowerCase()}`
    .replace(/(\d)mm\b/g, '$1 mm')
    .replace(/[\s/#,()–-]+/g, ' ');

/** A number matches only the start of a word, so `24` does not find `124`. */
const getSearchTerm = (words: string): string =>
  /^\d/.test(words) ? ` ${words}` : words;

/**
 * The readings of `query`, of which the first with a match applies: as a phrase,
 * then as separate words. So `set 2` does not find slate 24 on Set 1.
 */
const createPredicates = <Item>(
  query: string,
  includesTerm: (item: Item, term: string) => boolean,
): Predicate<Item>[] => {
  const phrase = normalizeSearchText(query).trim();
  if (phrase === '') {
    return [() => true];
  }
  const phraseTerm = getSearchTerm(phrase);
  const includesPhrase = (item: Item) => includesTerm(item, phraseTerm);
  const terms = phrase.split(' ').map(getSearchTerm);
  return terms.length === 1
    ? [includesPhrase]
    : [includesPhrase, item => terms.every(term => includesTerm(item, term))];
};

/** Rows are immutable, so the text of each is built once. */
const cacheSearchText = <Row extends object>(
  getParts: (row: Row) => (string | number | null)[],
): ((row: Row) => string) => {
  const textsByRow = new WeakMap<Row, string>();
  return row => {
    let text = textsByRow.get(row);
    if (text === undefined) {
      text = normalizeSearchText(getParts(row).join(' '));
      textsByRow.set(row, text);
    }
    return text;
  };
};

const getLensText = cacheSearchText<Lens>(lens => [
  formatFocalLength(lens),
  lens.setName,
  lens.make,
  lens.serial,
]);

const getTakeText = cacheSearchText<Take>(take => [
  formatSlateLabel(take),
  take.takeNumber,
  formatClip(take.clipNumber),
  take.slateNumber === null ? null : take.scene,
  take.focalMm === null ? null : `${take.focalMm} mm`,
  ...take.flags.map(flag => TAKE_FLAG_CODES[flag]),
  take.notes,
]);

export const searchLenses = (lenses: Lens[], query: string): Lens[] =>
  createPredicates<Lens>(query, (lens, term) =>
    getLensText(lens).includes(term),
  )
    .map(isMatch => lenses.filter(isMatch))
    .find(matches => matches.length > 0) ?? [];

/** Tests of slate, clip, flags, notes and lens; the first with a match applies. */
export const createTakePredicates = (
  query: string,
  lenses: RowsById<Lens>,
): Predicate<Take>[] =>
  createPredicates(query, (take, term) => {
    const lens = take.lensId === null ? undefined : lenses[take.lensId];
    return (
      (lens !== undefined && getLensText(lens).includes(term)) ||
      getTakeText(take).includes(term)
    );
  });
