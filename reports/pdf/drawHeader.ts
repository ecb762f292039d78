import type {PDFImage} from '@cantoo/pdf-lib';
import sumBy from 'lodash/sumBy';
import {joinParts} from '../../domain/joinParts';
import {getProjectTile} from '../../domain/projectTile';
import type {ReportProject} from '../reportSource';
import type {ReportSection} from '../table';
import {drawDetails} from './drawDetails';
import type {GlyphSource} from './glyphSource';
import {layoutFields} from './layoutFields';
import type {Field} from './layoutFields';
import {getTextWidth, loadAndLayoutText} from './layoutText';
import type {TextLine} from './layoutText';
import type {PageFlow} from './PageFlow';
import {INK, LINE_HEIGHT, TEXT_STYLES} from './theme';
import type {TextStyle} from './theme';

export const LOGO_KEY = 'Logo';

export interface HeaderContext {
  flow: PageFlow;
  glyphSource: GlyphSource;
  project: ReportProject;
  logo: PDFImage | null;
}

const MARK_SIZE = 40;
const MAX_LOGO_WIDTH = 120;
const GAP = 11;
const BADGE_PADDING = 13;
const LONG_TITLE_LINE_HEIGHT = 15;
const HEADER_GAP = 14;

/** Draws the logo, or the project's initials; returns the right edge. */
const drawMark = async ({
  flow,
  glyphSource,
  project,
  logo,
}: HeaderContext): Promise<number> => {
  const {canvas, left: x, y} = flow;
  if (logo) {
    const {width, height} = logo.scaleToFit(MAX_LOGO_WIDTH, MARK_SIZE);
    const box = {x, y: y + (MARK_SIZE - height) / 2, width, height};
    canvas.drawImage(LOGO_KEY, box, Math.min(width, height) / 10);
    return x + width;
  }
  const {initials, color} = getProjectTile(project);
  const lines = await loadAndLayoutText(glyphSource, [
    {text: initials, style: TEXT_STYLES.initials},
  ]);
  canvas.fillBox({x, y, width: MARK_SIZE, height: MARK_SIZE}, color, 9);
  canvas.drawLines(
    lines,
    x + (MARK_SIZE - getTextWidth(lines)) / 2,
    y + 25,
    INK.white,
  );
  return x + MARK_SIZE;
};

const getBadgeWidth = ({width}: Field): number => width + 2 * BADGE_PADDING;

const drawBadges = (
  {canvas, y}: PageFlow,
  badges: readonly Field[],
  left: number,
): void => {
  let x = left;
  for (const badge of badges) {
    const width = getBadgeWidth(badge);
    canvas.strokeBox({x, y, width, height: MARK_SIZE}, INK.text, 7);
    canvas.drawLines(
      badge.labelLines,
      x + BADGE_PADDING,
      y + 13,
      INK.secondary,
    );
    canvas.drawLines(badge.valueLines, x + BADGE_PADDING, y + 31, INK.text);
    x += width + GAP;
  }
};

/** Returns the height of the title and the subtitle. */
const drawTitle = async (
  {flow: {canvas, y}, glyphSource, project}: HeaderContext,
  reportTitle: string,
  x: number,
  maxWidth: number,
): Promise<number> => {
  const layoutHeaderText = (
    text: string,
    style: TextStyle,
  ): Promise<TextLine[]> =>
    loadAndLayoutText(glyphSource, [{text, style}], maxWidth);
  const largeLines = await layoutHeaderText(project.name, TEXT_STYLES.title);
  const titleLines =
    largeLines.length === 1
      ? largeLines
      : await layoutHeaderText(project.name, TEXT_STYLES.longTitle);
  const subtitleLines = await layoutHeaderText(
    joinParts(reportTitle, project.company),
    TEXT_STYLES.body,
  );
  const titleBaseline = titleLines.length === 1 ? 21 : 11;
  const subtitleBaseline =
    titleBaseline + titleLines.length * LONG_TITLE_LINE_HEIGHT;
  canvas.drawLines(
    titleLines,
    x,
    y + titleBaseline,
    INK.text,
    LONG_TITLE_LINE_HEIGHT,
  );
  canvas.drawLines(subtitleLines, x, y + subtitleBaseline, INK.secondary);
  return subtitleBaseline + (subtitleLines.length - 1) * LINE_HEIGHT + 4;
};

/** Draws the top of a section's first page and moves `flow` below it. */
export const drawHeader = async (
  context: HeaderContext,
  section: ReportSection,
): Promise<void> => {
  const {flow, glyphSource} = context;
  const badges = await layoutFields(
    glyphSource,
    section.badges,
    TEXT_STYLES.badge,
  );
  const badgesLeft =
    flow.right + GAP - sumBy(badges, badge => getBadgeWidth(badge) + GAP);
  const titleLeft = (await drawMark(context)) + GAP;
  const titleHeight = await drawTitle(
    context,
    section.title,
    titleLeft,
    badgesLeft - GAP - titleLeft,
  );
  drawBadges(flow, badges, badgesLeft);
  flow.y += Math.max(MARK_SIZE, titleHeight) + HEADER_GAP;
  await drawDetails(flow, glyphSource, section.details);
};
