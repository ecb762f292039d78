import sumBy from 'lodash/sumBy';
import type {LabeledValue} from '../table';
import type {GlyphSource} from './glyphSource';
import {layoutFields} from './layoutFields';
import type {Field} from './layoutFields';
import type {PageFlow} from './PageFlow';
import {INK, LINE_HEIGHT, TEXT_STYLES} from './theme';

const SIDE_PADDING = 11;
const ROW_GAP = 6;
const BOTTOM_PADDING = 10;
const BOTTOM_MARGIN = 11;
const LABEL_LINE_HEIGHT = 8;
const MAX_DETAIL_WIDTH = 220;
const DETAIL_GAP = {min: 20, max: 56};

const wrapFields = (fields: readonly Field[], maxWidth: number): Field[][] => {
  const rows: Field[][] = [];
  for (const field of fields) {
    const row = rows.at(-1);
    if (
      row &&
      sumBy(row, ({width}) => width + DETAIL_GAP.min) + field.width <= maxWidth
    ) {
      row.push(field);
    } else {
      rows.push([field]);
    }
  }
  return rows;
};

const getFieldHeight = ({labelLines, valueLines}: Field): number =>
  labelLines.length * LABEL_LINE_HEIGHT + valueLines.length * LINE_HEIGHT;

const drawFieldRow = (
  {canvas, left, y}: PageFlow,
  row: readonly Field[],
  innerWidth: number,
): void => {
  const spareWidth = innerWidth - sumBy(row, field => field.width);
  const gap = Math.min(spareWidth / (row.length - 1 || 1), DETAIL_GAP.max);
  let x = left + SIDE_PADDING;
  for (const {labelLines, valueLines, width} of row) {
    const labelBottom = y + labelLines.length * LABEL_LINE_HEIGHT;
    canvas.drawLines(
      labelLines,
      x,
      y + LABEL_LINE_HEIGHT,
      INK.secondary,
      LABEL_LINE_HEIGHT,
    );
    canvas.drawLines(valueLines, x, labelBottom + LINE_HEIGHT, INK.text);
    x += width + gap;
  }
};

const fillPanel = ({canvas, left, width, y}: PageFlow, top: number): void =>
  canvas.fillBox(
    {x: left, y: top, width, height: y + BOTTOM_PADDING - top},
    INK.panel,
    7,
  );

/** Draws the non-empty `details` on a grey panel, which can span pages. */
export const drawDetails = async (
  flow: PageFlow,
  glyphSource: GlyphSource,
  details: readonly LabeledValue[],
): Promise<void> => {
  const fields = await layoutFields(
    glyphSource,
    details.filter(({value}) => value !== ''),
    TEXT_STYLES.body,
    MAX_DETAIL_WIDTH,
  );
  if (fields.length === 0) {
    return;
  }
  const innerWidth = flow.width - 2 * SIDE_PADDING;
  let panelTop = flow.y;
  for (const row of wrapFields(fields, innerWidth)) {
    const height = Math.max(...row.map(getFieldHeight));
    if (flow.y + ROW_GAP + height + BOTTOM_PADDING > flow.bottom) {
      fillPanel(flow, panelTop);
      flow.finishPage();
      panelTop = flow.y;
    }
    flow.y += ROW_GAP;
    drawFieldRow(flow, row, innerWidth);
    flow.y += height;
  }
  fillPanel(flow, panelTop);
  flow.y += BOTTOM_PADDING + BOTTOM_MARGIN;
};
