import type {RowStyle} from '../table';
import type {GlyphSource} from './glyphSource';
import {countLines, layoutRow} from './layoutRow';
import type {Cell} from './layoutRow';
import {CELL_PADDING, RING_DIAMETER} from './layoutTable';
import type {ColumnLayout, TableLayout} from './layoutTable';
import {getTextWidth, layoutText} from './layoutText';
import type {TextLine} from './layoutText';
import type {PageFlow} from './PageFlow';
import {INK, LINE_HEIGHT, TEXT_STYLES} from './theme';

export interface TableContext {
  flow: PageFlow;
  glyphSource: GlyphSource;
  /** Finishes the page and draws the top of the next one. */
  continueOnNextPage: () => void;
}

const ROW_PADDING = 10;
const FIRST_BASELINE = 14;
const TITLE_LINE_HEIGHT = 8;
/** A row of more lines is split across pages; a shorter one moves whole. */
const MAX_UNSPLIT_LINE_COUNT = 12;

const getRowHeight = (lineCount: number): number =>
  lineCount * LINE_HEIGHT + ROW_PADDING;

const drawRule = (
  {canvas, left, y, width}: PageFlow,
  color: string,
  height: number,
): void => canvas.fillBox({x: left, y, width, height}, color);

const getLineX = ({kind, x, width}: ColumnLayout, line: TextLine): number =>
  kind === 'take' ? x + (width - line.width) / 2 : x;

const drawColumnTitles = (
  flow: PageFlow,
  columns: readonly ColumnLayout[],
): void => {
  const lineCount = Math.max(
    ...columns.map(({titleLines}) => titleLines.length),
  );
  for (const column of columns) {
    column.titleLines.forEach((line, index) => {
      const baseline = flow.y + 4 + (index + 1) * TITLE_LINE_HEIGHT;
      flow.canvas.drawLine(
        line,
        getLineX(column, line),
        baseline,
        INK.secondary,
      );
    });
  }
  flow.y += 10 + lineCount * TITLE_LINE_HEIGHT;
  drawRule(flow, INK.text, 1);
  flow.y += 1;
};

const drawRing = ({canvas, y}: PageFlow, {column, lines}: Cell): void => {
  const width = Math.max(RING_DIAMETER, getTextWidth(lines) + 6);
  const x = column.x + (column.width - width) / 2;
  canvas.strokeBox(
    {x, y: y + 3.6, width, height: RING_DIAMETER},
    INK.text,
    RING_DIAMETER / 2,
  );
};

/** Draws the lines from `startIndex` up to `endIndex` of each cell. */
const drawRowLines = (
  flow: PageFlow,
  cells: readonly Cell[],
  {isCircled}: RowStyle,
  startIndex: number,
  endIndex: number,
): void => {
  const {canvas, left, y, width} = flow;
  if (isCircled) {
    const height = getRowHeight(endIndex - startIndex);
    canvas.fillBox({x: left, y, width, height}, INK.circledRow);
  }
  for (const cell of cells) {
    const {column, lines, color} = cell;
    for (let index = startIndex; index < endIndex; index++) {
      const line = lines[index];
      if (!line) {
        break;
      }
      const baseline = y + FIRST_BASELINE + (index - startIndex) * LINE_HEIGHT;
      canvas.drawLine(line, getLineX(column, line), baseline, color);
    }
    if (isCircled && startIndex === 0 && column.kind === 'take') {
      drawRing(flow, cell);
    }
  }
};

const drawHeading = (flow: PageFlow, lines: readonly TextLine[]): void => {
  const {canvas, left, y, width} = flow;
  const height = getRowHeight(lines.length);
  canvas.fillBox({x: left, y, width, height}, INK.panel);
  canvas.drawLines(lines, left + CELL_PADDING, y + FIRST_BASELINE, INK.text);
  flow.y += height;
};

/** Draws every row, repeating the column titles and the heading on each page. */
export const drawTable = async (
  {flow, glyphSource, continueOnNextPage}: TableContext,
  {columns, rows}: TableLayout,
  onRowsDrawn: (rowCount: number) => Promise<void>,
): Promise<void> => {
  let settings: (string | undefined)[] = [];
  let previousStyle: RowStyle | null = null;
  let headingLines: TextLine[] = [];

  const drawTableTop = (): void => {
    drawColumnTitles(flow, columns);
    if (headingLines.length > 0) {
      drawHeading(flow, headingLines);
    }
  };
  const startPage = async (drawnRowCount: number): Promise<void> => {
    await onRowsDrawn(drawnRowCount);
    continueOnNextPage();
    drawTableTop();
    await onRowsDrawn(drawnRowCount);
  };

  for (const [rowIndex, row] of rows.entries()) {
    const {style} = row;
    const isGroupStart = style.groupKey !== previousStyle?.groupKey;
    const hasNewHeading = style.heading !== previousStyle?.heading;
    if (isGroupStart) {
      settings = [];
    }
    if (hasNewHeading) {
      const span = {text: style.heading ?? '', style: TEXT_STYLES.bodyBold};
      headingLines = layoutText(
        glyphSource,
        [span],
        flow.width - 2 * CELL_PADDING,
      );
    }
    const cells = layoutRow(glyphSource, columns, row, settings);
    const lineCount = countLines(cells);
    const requiredHeight =
      getRowHeight(lineCount > MAX_UNSPLIT_LINE_COUNT ? 2 : lineCount) +
      (hasNewHeading ? getRowHeight(headingLines.length) : 0) +
      (previousStyle ? 0 : getRowHeight(2)) +
      // The last row leaves room for the totals, so that they never stand alone.
      (rowIndex === rows.length - 1 ? getRowHeight(1) : 0);

    let ruleColor: string | null = null;
    if (flow.y + requiredHeight > flow.bottom) {
      await startPage(rowIndex);
    } else if (!previousStyle) {
      drawTableTop();
    } else if (hasNewHeading) {
      drawHeading(flow, headingLines);
    } else {
      ruleColor = isGroupStart ? INK.groupRule : INK.rowRule;
    }

    for (let startIndex = 0; startIndex < lineCount;) {
      if (startIndex > 0) {
        await startPage(rowIndex);
      }
      const fittingCount = Math.floor(
        (flow.bottom - flow.y - ROW_PADDING) / LINE_HEIGHT,
      );
      const endIndex = Math.min(lineCount, startIndex + fittingCount);
      drawRowLines(flow, cells, style, startIndex, endIndex);
      if (ruleColor && startIndex === 0) {
        drawRule(flow, ruleColor, 0.5);
      }
      flow.y += getRowHeight(endIndex - startIndex);
      startIndex = endIndex;
    }
    previousStyle = style;
  }
  drawRule(flow, INK.text, 1);
};
