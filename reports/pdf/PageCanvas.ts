import memoize from 'lodash/memoize';
import type {TextLine, TextRun} from './layoutText';
import {LINE_HEIGHT} from './theme';

/** `y` is measured down from the top of the page. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The distance of a Bézier control point from the corner, per unit of radius. */
const CORNER_CONTROL_RATIO = 0.4477;
const STEPS_PER_POINT = 10;

const formatNumbers = (...values: number[]): string =>
  values.map(value => Math.round(value * 100) / 100).join(' ');

/** A grey uses the one-component operator, which prints with black ink only. */
const formatFillColor = memoize((hexColor: string): string => {
  const components = [1, 3, 5].map(
    index => parseInt(hexColor.slice(index, index + 2), 16) / 255,
  );
  const [grey = 0] = components;
  return components.every(component => component === grey)
    ? `${formatNumbers(grey)} g`
    : `${formatNumbers(...components)} rg`;
});

/** PDF spells a stroke operator as its fill operator in upper case. */
const formatStrokeColor = (hexColor: string): string =>
  formatFillColor(hexColor).toUpperCase();

/**
 * Builds the content stream of one page. All text goes into one text object,
 * above the shapes, with relative moves and no repeated state, to keep it small.
 */
export class PageCanvas {
  private readonly pageHeight: number;
  private readonly shapeOperators: string[] = [];
  private readonly textOperators: string[] = [];
  private textStepsX = 0;
  private textStepsY = 0;
  private textColor = '';
  private lastRun: TextRun | null = null;

  constructor(pageHeight: number) {
    this.pageHeight = pageHeight;
  }

  fillBox(box: Box, color: string, radius = 0): void {
    this.shapeOperators.push(
      `${formatFillColor(color)} ${this.formatPath(box, radius)} f`,
    );
  }

  strokeBox(box: Box, color: string, radius: number): void {
    this.shapeOperators.push(
      `${formatStrokeColor(color)} .8 w ${this.formatPath(box, radius)} S`,
    );
  }

  /** Fills `box` with the image `imageKey`, clipped to rounded corners. */
  drawImage(imageKey: string, box: Box, radius: number): void {
    const {x, y, width, height} = box;
    const matrix = formatNumbers(
      width,
      0,
      0,
      height,
      x,
      this.pageHeight - y - height,
    );
    this.shapeOperators.push(
      `q ${this.formatPath(box, radius)} W n ${matrix} cm /${imageKey} Do Q`,
    );
  }

  drawLine({runs}: TextLine, x: number, baseline: number, color: string): void {
    if (runs.length === 0) {
      return;
    }
    // Whole steps keep rounding errors from accumulating over relative moves.
    const stepsX = Math.round(x * STEPS_PER_POINT);
    const stepsY = Math.round((this.pageHeight - baseline) * STEPS_PER_POINT);
    let operators = `${(stepsX - this.textStepsX) / STEPS_PER_POINT} ${(stepsY - this.textStepsY) / STEPS_PER_POINT} Td`;
    this.textStepsX = stepsX;
    this.textStepsY = stepsY;
    if (color !== this.textColor) {
      this.textColor = color;
      operators += ` ${formatFillColor(color)}`;
    }
    for (const run of runs) {
      const {fontKey, style, code} = run;
      if (fontKey !== this.lastRun?.fontKey || style !== this.lastRun.style) {
        operators += `/${fontKey} ${style.size} Tf`;
        if (style.letterSpacing !== this.lastRun?.style.letterSpacing) {
          operators += ` ${style.letterSpacing ?? 0} Tc`;
        }
        this.lastRun = run;
      }
      operators += `(${code})Tj`;
    }
    this.textOperators.push(operators);
  }

  drawLines(
    lines: readonly TextLine[],
    x: number,
    firstBaseline: number,
    color: string,
    lineHeight = LINE_HEIGHT,
  ): void {
    lines.forEach((line, index) =>
      this.drawLine(line, x, firstBaseline + index * lineHeight, color),
    );
  }

  getContent(): string {
    return `q\n${this.shapeOperators.join('\n')}\nBT\n${this.textOperators.join('\n')}\nET\nQ\n`;
  }

  private formatPath({x, y, width, height}: Box, radius: number): string {
    const top = this.pageHeight - y;
    const bottom = top - height;
    if (radius === 0) {
      return `${formatNumbers(x, bottom, width, height)} re`;
    }
    const right = x + width;
    const inset = radius * CORNER_CONTROL_RATIO;
    return [
      `${formatNumbers(x + radius, top)} m`,
      `${formatNumbers(right - radius, top)} l`,
      `${formatNumbers(right - inset, top, right, top - inset, right, top - radius)} c`,
      `${formatNumbers(right, bottom + radius)} l`,
      `${formatNumbers(right, bottom + inset, right - inset, bottom, right - radius, bottom)} c`,
      `${formatNumbers(x + radius, bottom)} l`,
      `${formatNumbers(x + inset, bottom, x, bottom + inset, x, bottom + radius)} c`,
      `${formatNumbers(x, top - radius)} l`,
      `${formatNumbers(x, top - inset, x + inset, top, x + radius, top)} c h`,
    ].join(' ');
  }
}
