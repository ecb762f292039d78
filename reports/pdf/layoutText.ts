import {normalizePrintedText} from '../printableText';
import type {GlyphSource} from './glyphSource';
import type {TextStyle} from './theme';

export interface TextSpan {
  text: string;
  style: TextStyle;
}

/** Consecutive glyphs of one font and style, ready for a content stream. */
export interface TextRun {
  fontKey: string;
  style: TextStyle;
  code: string;
}

export interface TextLine {
  runs: TextRun[];
  width: number;
}

/** A word with the spaces that follow it, or a line break. */
const TOKEN_PATTERN = /\n|[^ \n]+ *| +/g;

/** Absorbs floating-point error when a text is laid out at its own width. */
const WIDTH_TOLERANCE = 0.01;

/**
 * Wraps `spans` to `maxWidth`, between words where possible and between
 * characters otherwise. Returns at least one line, and never drops a character.
 */
export const layoutText = (
  {getGlyph}: GlyphSource,
  spans: readonly TextSpan[],
  maxWidth = Infinity,
): TextLine[] => {
  const widthLimit = maxWidth + WIDTH_TOLERANCE;
  let line: TextLine = {runs: [], width: 0};
  const lines = [line];
  const startLine = (): void => {
    line = {runs: [], width: 0};
    lines.push(line);
  };

  for (const {text, style} of spans) {
    const {weight, size, letterSpacing = 0} = style;
    for (const token of normalizePrintedText(text).match(TOKEN_PATTERN) ?? []) {
      if (token === '\n') {
        startLine();
        continue;
      }
      const glyphs = Array.from(token, character =>
        getGlyph(character, weight),
      );
      let wordWidth = 0;
      for (const glyph of glyphs) {
        wordWidth += glyph.isSpace ? 0 : glyph.width * size + letterSpacing;
      }
      // A word longer than a line is broken in any case, so it starts here.
      if (
        wordWidth > 0 &&
        line.width + wordWidth > widthLimit &&
        wordWidth <= widthLimit
      ) {
        startLine();
      }
      for (const {fontKey, code, width, isSpace} of glyphs) {
        const advance = width * size + letterSpacing;
        if (line.width + advance > widthLimit && line.width > 0) {
          if (isSpace) {
            line.width = widthLimit;
            break;
          }
          startLine();
        }
        const run = line.runs[line.runs.length - 1];
        if (run?.fontKey === fontKey && run.style === style) {
          run.code += code;
        } else {
          line.runs.push({fontKey, style, code});
        }
        line.width += advance;
      }
    }
  }
  return lines;
};

export const getTextWidth = (lines: readonly TextLine[]): number =>
  lines.reduce((maxWidth, {width}) => Math.max(maxWidth, width), 0);

/** `layoutText`, after loading the fonts that `spans` need. */
export const loadAndLayoutText = async (
  glyphSource: GlyphSource,
  spans: readonly TextSpan[],
  maxWidth?: number,
): Promise<TextLine[]> => {
  await glyphSource.loadFonts(spans.map(({text}) => text));
  return layoutText(glyphSource, spans, maxWidth);
};
