import {create as parseFont, registerFormat} from 'fontkit/core';
import type {Font} from 'fontkit/core';
import {TTFFont} from 'fontkit/formats/TTFFont';
import memoize from 'lodash/memoize';

export const INTER_FILES = {
  regular: 'Inter-Regular.ttf',
  bold: 'Inter-Bold.ttf',
} as const;

const JAPANESE_FILE = 'NotoSansJP-Regular.ttf';
const CHINESE_FILE = 'NotoSansSC-Regular.ttf';
const KOREAN_FILE = 'NotoSansKR-Regular.ttf';

/**
 * The fonts to try, in order, for a character that Inter lacks; the first
 * matching entry applies. The files are 6 to 10 MB each, so none is read for a
 * block that it cannot hold, such as emoji or Arabic.
 */
const FALLBACKS: readonly {pattern: RegExp; fileNames: string[]}[] = [
  {
    // Hangul.
    pattern: /[\u1100-\u11ff\u3130-\u318f\ua960-\ua97f\uac00-\ud7ff]/u,
    fileNames: [KOREAN_FILE],
  },
  {
    // Kana, ideographs, their punctuation, and full-width forms.
    pattern: /[\u2e80-\u9fff\uf900-\uffef\u{20000}-\u{3ffff}]/u,
    fileNames: [JAPANESE_FILE, CHINESE_FILE, KOREAN_FILE],
  },
  {
    // Arrows, mathematical operators, shapes, dingbats and enclosed letters.
    pattern: /[\u2000-\u2e7f\u{1f100}-\u{1f1ac}]/u,
    fileNames: [JAPANESE_FILE],
  },
];

export interface LoadedFont {
  fileName: string;
  bytes: Uint8Array;
  font: Font;
}

/** Reads each font at most once. Keep a library only as long as one job. */
export interface FontLibrary {
  loadFont: (fileName: string) => Promise<LoadedFont>;
  /** Resolves to `null` when no bundled font has a glyph for `character`. */
  findFont: (character: string) => Promise<LoadedFont | null>;
}

export const createFontLibrary = (
  readFont: (fileName: string) => Promise<Uint8Array>,
): FontLibrary => {
  const loadFont = memoize(async (fileName: string): Promise<LoadedFont> => {
    const bytes = await readFont(fileName);
    registerFormat(TTFFont);
    const font = parseFont(bytes);
    if ('fonts' in font) {
      throw new Error(`fileName "${fileName}" is a font collection`);
    }
    return {fileName, bytes, font};
  });

  const findFont = async (character: string): Promise<LoadedFont | null> => {
    const fallback = FALLBACKS.find(({pattern}) => pattern.test(character));
    const fileNames = [INTER_FILES.regular, ...(fallback?.fileNames ?? [])];
    for (const fileName of fileNames) {
      const loadedFont = await loadFont(fileName);
      if (loadedFont.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) {
        return loadedFont;
      }
    }
    return null;
  };

  return {loadFont, findFont};
};
