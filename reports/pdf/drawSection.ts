import {joinParts} from '../../domain/joinParts';
import type {ProgressListener, ReportSection} from '../table';
import {drawHeader} from './drawHeader';
import type {HeaderContext} from './drawHeader';
import {drawTable} from './drawTable';
import type {TableContext} from './drawTable';
import {layoutTable} from './layoutTable';
import {getTextWidth, layoutText, loadAndLayoutText} from './layoutText';
import type {FooterPainter} from './PageFlow';
import {INK, LINE_HEIGHT, TEXT_STYLES} from './theme';

export interface SectionContext extends HeaderContext {
  /** `Made with Rollsheet, 14 Jan 2027 19:42` */
  creditText: string;
}

const GAP = 24;
const PAGE_LABEL_WIDTH = 70;
const FOOTER_BASELINE = 19;
const FOOTER_LINE_HEIGHT = 9;
const TOTALS_SEPARATOR = ' '.repeat(7);
/** The share of a section's time that goes to formatting and measuring rows. */
const MEASURING_FRACTION = 0.3;

const createFooterPainter = async (
  {flow, glyphSource, creditText}: SectionContext,
  scopeText: string,
): Promise<FooterPainter> => {
  const style = TEXT_STYLES.footer;
  const creditLines = layoutText(glyphSource, [{text: creditText, style}]);
  const creditX = flow.right - PAGE_LABEL_WIDTH - getTextWidth(creditLines);
  const scopeLines = await loadAndLayoutText(
    glyphSource,
    [{text: scopeText, style}],
    creditX - flow.left - GAP,
  );
  const baseline = flow.bottom + FOOTER_BASELINE;
  return (canvas, pageLabel) => {
    const pageLines = layoutText(glyphSource, [{text: pageLabel, style}]);
    canvas.drawLines(
      scopeLines,
      flow.left,
      baseline,
      INK.secondary,
      FOOTER_LINE_HEIGHT,
    );
    canvas.drawLines(creditLines, creditX, baseline, INK.secondary);
    canvas.drawLines(
      pageLines,
      flow.right - getTextWidth(pageLines),
      baseline,
      INK.secondary,
    );
  };
};

const drawTotals = async (
  {flow, glyphSource, continueOnNextPage}: TableContext,
  {totals, status}: ReportSection,
): Promise<void> => {
  const statusLines = await loadAndLayoutText(glyphSource, [
    {text: status, style: TEXT_STYLES.bodyBold},
  ]);
  const statusWidth = getTextWidth(statusLines);
  const lines = await loadAndLayoutText(
    glyphSource,
    totals.flatMap(({value, label}) => [
      {text: `${value} `, style: TEXT_STYLES.bodyBold},
      {text: label + TOTALS_SEPARATOR, style: TEXT_STYLES.body},
    ]),
    flow.width - statusWidth - GAP,
  );
  flow.y += 5;
  lines.forEach((line, index) => {
    if (flow.y + LINE_HEIGHT > flow.bottom) {
      continueOnNextPage();
    }
    flow.y += LINE_HEIGHT;
    flow.canvas.drawLine(line, flow.left, flow.y, INK.text);
    if (index === 0) {
      flow.canvas.drawLines(
        statusLines,
        flow.right - statusWidth,
        flow.y,
        INK.text,
      );
    }
  });
};

/** Draws `section` from the top of the current page, and finishes its last page. */
export const drawSection = async (
  context: SectionContext,
  section: ReportSection,
  onProgress: ProgressListener,
): Promise<void> => {
  const {flow, glyphSource, project} = context;
  const {rowCount} = section.table;
  const scopeText = joinParts(project.name, section.scope);
  flow.drawFooter = await createFooterPainter(context, scopeText);
  await onProgress(0);
  await drawHeader(context, section);
  await onProgress(0);

  const runningTitle = layoutText(
    glyphSource,
    [{text: scopeText, style: TEXT_STYLES.bodyBold}],
    flow.width,
  );
  const tableContext: TableContext = {
    flow,
    glyphSource,
    continueOnNextPage() {
      flow.finishPage();
      flow.canvas.drawLines(runningTitle, flow.left, flow.y + 7, INK.text);
      flow.y += runningTitle.length * LINE_HEIGHT + 2;
    },
  };
  const layout = await layoutTable(glyphSource, section.table, flow, count =>
    onProgress((MEASURING_FRACTION * count) / rowCount),
  );
  await drawTable(tableContext, layout, count =>
    onProgress(
      MEASURING_FRACTION + ((1 - MEASURING_FRACTION) * count) / rowCount,
    ),
  );
  await drawTotals(tableContext, section);
  flow.finishPage();
};
