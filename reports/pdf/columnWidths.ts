import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

export interface ColumnDemand {
  /** The width at which no cell wraps. */
  naturalWidth: number;
  isNotes: boolean;
}

/** The width that notes get, relative to another column that has to wrap. */
const NOTES_WEIGHT = 1.4;

/**
 * Whole-point widths that add up to at most `totalWidth`. Narrow columns keep
 * their natural width and the widest share the rest. Spare width goes to the
 * notes, or evenly to every column of a table without notes.
 */
export const allocateColumnWidths = (
  demands: readonly ColumnDemand[],
  totalWidth: number,
): number[] => {
  const columns = demands.map(({naturalWidth, isNotes}) => ({
    isNotes,
    weight: isNotes ? NOTES_WEIGHT : 1,
    width: Math.ceil(naturalWidth),
  }));
  let remainingWidth = totalWidth;
  let remainingWeight = sum(columns.map(({weight}) => weight));
  for (const column of sortBy(columns, ({width, weight}) => width / weight)) {
    const share = (remainingWidth * column.weight) / remainingWeight;
    column.width = Math.min(column.width, Math.floor(share));
    remainingWidth -= column.width;
    remainingWeight -= column.weight;
  }
  const notesColumns = columns.filter(({isNotes}) => isNotes);
  const flexibleColumns = notesColumns.length > 0 ? notesColumns : columns;
  for (const column of flexibleColumns) {
    column.width += Math.floor(remainingWidth / flexibleColumns.length);
  }
  return columns.map(({width}) => width);
};
