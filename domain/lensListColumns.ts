import deburr from 'lodash/deburr';

const LENS_COLUMN_NAMES = [
  'set',
  'focal',
  'focalMax',
  'make',
  'series',
  'model',
  'serial',
] as const;
type LensColumnName = (typeof LENS_COLUMN_NAMES)[number];

/** The index of each column that the header row has. */
export type LensColumns = Partial<Record<LensColumnName, number>>;

/** Matched against a heading's lower-case letters, best pattern first. */
const HEADING_PATTERNS: Record<LensColumnName, RegExp[]> = {
  set: [/^(?:lens)?(?:set|kit)(?:name|no|number|id)?$/, /^(?:group|case)$/],
  focal: [
    /^(?:lens|min|minimum)?(?:focale?|focallengths?|fl|brennweite)(?:min)?(?:in)?(?:mm)?$/,
    /^(?:mm|length(?:mm)?|focalrange(?:mm)?)$/,
    /^lens(?:es)?(?:mm)?$/,
    /^(?:item|equipment)?description$/,
    /^(?:item|equipment)$/,
  ],
  focalMax: [
    /^(?:max(?:imum)?focal(?:length)?|focal(?:length)?max(?:imum)?)(?:mm)?$/,
  ],
  make: [/^(?:lens)?(?:maker?|manufacturer|brand|mfr|mfg)(?:series|model)?$/],
  series: [/^(?:lens)?series$/],
  model: [/^(?:lens)?model$/],
  serial: [/^(?:lens)?(?:serials?|ser|sn)(?:no|nr|num|numbers?)?$/],
};

const normalizeHeading = (cell: string): string =>
  deburr(cell)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

/** Returns `null` unless `cells` is a header row with a focal length column. */
export const findLensColumns = (cells: string[]): LensColumns | null => {
  const headings = cells.map(normalizeHeading);
  const columns: LensColumns = {};
  for (const name of LENS_COLUMN_NAMES) {
    const columnIndex = HEADING_PATTERNS[name]
      .map(pattern => headings.findIndex(heading => pattern.test(heading)))
      .find(index => index >= 0);
    if (columnIndex !== undefined) {
      columns[name] = columnIndex;
    }
  }
  return columns.focal === undefined ? null : columns;
};
