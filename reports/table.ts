/** The table model that the PDF writer and the CSV writer both consume. */

/**
 * - `text`: printed as it is.
 * - `number`: not quoted in a layout that quotes strings.
 * - `setting`: bold on a group's first row and where it changes, otherwise grey.
 * - `take`: bold, centred, and ringed on a circled row.
 * - `notes`: follows the row's bold `flagText`, and gets the spare width.
 */
export type ColumnKind = 'text' | 'number' | 'setting' | 'take' | 'notes';

export interface TableColumn {
  title: string;
  kind: ColumnKind;
}

export interface Column<Item> extends TableColumn {
  getText: (item: Item) => string;
}

export interface RowStyle {
  /** Consecutive rows with an equal key form a group, such as a slate. */
  groupKey?: string;
  /** Printed above the row when it differs from the previous row's. */
  heading?: string;
  flagText?: string;
  isCircled?: boolean;
  /** The row's empty cells do not count as a change of setting. */
  isFalseClip?: boolean;
}

export interface TableRow {
  cells: string[];
  style: RowStyle;
}

export interface Table {
  columns: readonly TableColumn[];
  rowCount: number;
  /** Rows are formatted on demand, so that a writer can yield between them. */
  iterateRows: () => Iterable<TableRow>;
}

export interface LabeledValue {
  label: string;
  value: string;
}

/** A table with its header and totals. Each section starts a new PDF page. */
export interface ReportSection {
  title: string;
  /** The boxed values at the top right. */
  badges: LabeledValue[];
  details: LabeledValue[];
  table: Table;
  /** Printed as the bold `value` followed by the `label`. */
  totals: LabeledValue[];
  status: string;
  /** Identifies the section on each of its pages: `Day 12 · Roll A014`. */
  scope: string;
}

/**
 * Awaited at short intervals with the completed fraction, 0 to 1. The caller
 * yields to the event loop in it, and rejects to cancel.
 */
export type ProgressListener = (fraction: number) => Promise<void>;

export const createColumn = <Item>(
  title: string,
  getValue: (item: Item) => string | number | null | undefined,
  kind: ColumnKind = 'text',
): Column<Item> => ({title, kind, getText: item => `${getValue(item) ?? ''}`});

export const createTable = <Item>(
  columns: readonly Column<Item>[],
  items: readonly Item[],
  getRowStyle: (item: Item) => RowStyle = () => ({}),
): Table => ({
  columns,
  rowCount: items.length,
  *iterateRows() {
    for (const item of items) {
      yield {
        cells: columns.map(column => column.getText(item)),
        style: getRowStyle(item),
      };
    }
  },
});

export const createTotal = (count: number, noun: string): LabeledValue => ({
  value: `${count}`,
  label: count === 1 ? noun : `${noun}s`,
});
