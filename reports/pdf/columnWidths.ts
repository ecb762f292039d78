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
 * their natural width and the widest share the rest. Half of any spare width
 * goes to the notes, and the remainder evenly to every column.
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
  const notesColumn = columns.find(({isNotes}) => isNotes);
  const sharedWidth = notesColumn ? remainingWidth / 2 : remainingWidth;
  const extraWidth = Math.floor(sharedWidth / columns.length);
  if (notesColumn) {
    notesColumn.width += remainingWidth - extraWidth * columns.length;
  }
  return columns.map(({width}) => width + extraWidth);
};
