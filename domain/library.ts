import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type {
  BaseRow,
  CrewMember,
  Lens,
  NamedRow,
  RowByTable,
  RowWrite,
} from './rows';
import {formatFocalRange} from './takeLabels';
import {collapseWhitespace} from './textSchemas';

export const LIBRARY_TABLES = ['lenses', 'filters', 'luts', 'crew'] as const;
export type LibraryTable = (typeof LIBRARY_TABLES)[number];

/** The fields of a library row that the user enters. */
export type LibraryValues<Table extends LibraryTable> = Omit<
  RowByTable[Table],
  keyof BaseRow
>;
export type LensValues = LibraryValues<'lenses'>;

export const normalizeName = (text: string): string =>
  collapseWhitespace(text.normalize('NFC'));

/** Drops a leading `#` or `S/N`, which screens and reports add themselves. */
export const normalizeSerial = (text: string): string | null =>
  normalizeName(text).replace(
    /^(?:(?:s\/n|sn(?=[\s:#]))[\s:#]*|['#]\s*|(?:[-–—]|n\/a)$)/i,
    '',
  ) || null;

/** Lenses with an equal key cannot be told apart on a report. */
export const getLensKey = (lens: LensValues): string =>
  [lens.setName, formatFocalRange(lens), lens.make, lens.serial]
    .join('\n')
    .toLowerCase();

export const getNameKey = ({name}: Pick<NamedRow, 'name'>): string =>
  name.toLowerCase();

export const getCrewKey = ({
  name,
  role,
}: Pick<CrewMember, 'name' | 'role'>): string =>
  `${name}\n${role}`.toLowerCase();

/** Equal for two writes that would put the same entry into the library. */
export const getLibraryKey = (write: RowWrite<LibraryTable>): string => {
  switch (write.table) {
    case 'lenses':
      return `${write.table}\n${getLensKey(write.row)}`;
    case 'crew':
      return `${write.table}\n${getCrewKey(write.row)}`;
    default:
      return `${write.table}\n${getNameKey(write.row)}`;
  }
};

/** Pads whole numbers, so that `Set 2` sorts before `Set 10`; `.6` stays. */
const getSortText = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[\d.]+/g, number =>
      number.replace(/^\d*/, digits => digits.padStart(10, '0')),
    );

export const sortByName = <Row extends NamedRow>(rows: Row[]): Row[] =>
  sortBy(rows, ({name}) => getSortText(name));

/** Primes by focal length, then zooms. */
const sortLenses = (lenses: Lens[]): Lens[] =>
  sortBy(lenses, [
    lens => lens.focalMaxMm !== null,
    lens => lens.focalMm,
    lens => lens.focalMaxMm,
    lens => getSortText(lens.setName),
    lens => lens.serial,
  ]);

type LensGroup = [Lens, ...Lens[]];

const groupLenses = (
  lenses: Lens[],
  getKey: (lens: Lens) => string,
): LensGroup[] => {
  const groups = new Map<string, LensGroup>();
  for (const lens of sortLenses(lenses)) {
    const group = groups.get(getKey(lens));
    if (group) {
      group.push(lens);
    } else {
      groups.set(getKey(lens), [lens]);
    }
  }
  return [...groups.values()];
};

export interface LensSet {
  name: string;
  makes: string[];
  lenses: Lens[];
}

export const groupLensesBySet = (lenses: Lens[]): LensSet[] =>
  sortBy(
    groupLenses(lenses, lens => lens.setName.toLowerCase()).map(group => ({
      name: group[0].setName,
      makes: uniq(group.flatMap(lens => lens.make ?? [])),
      lenses: group,
    })),
    ({name}) => getSortText(name),
  );

/** One group per focal length, holding the matching lens of every set. */
export const groupLensesByFocalLength = (lenses: Lens[]): LensGroup[] =>
  groupLenses(lenses, formatFocalRange);
