import type {PDFDocument, PDFFont} from '@cantoo/pdf-lib';
import type {Font} from 'fontkit/core';
import {findUncommonCharacters} from '../printableText';
import {INTER_FILES} from './fontLibrary';
import type {FontLibrary, LoadedFont} from './fontLibrary';
import type {TextStyle} from './theme';

export interface Glyph {
  /** The font's key in the page resources. */
  fontKey: string;
  /** The two bytes of the subset glyph id, escaped for a PDF literal string. */
  code: string;
  /** In em. */
  width: number;
  isSpace: boolean;
}

export interface EmbeddedFont {
  key: string;
  pdfFont: PDFFont;
  font: Font;
  glyphs: Map<string, Glyph>;
}

export interface GlyphSource {
  /** Must resolve before `getGlyph` is called for a character of `texts`. */
  loadFonts: (texts: Iterable<string>) => Promise<void>;
  getGlyph: (character: string, weight: TextStyle['weight']) => Glyph;
  listFonts: () => EmbeddedFont[];
}

const MISSING_GLYPH_SUBSTITUTE = '□';

/** Keeps the content stream ASCII, at half the size of hexadecimal strings. */
const escapeByte = (byte: number): string => {
  const character = String.fromCharCode(byte);
  return byte > 0x7e || '()\\\r\n'.includes(character)
    ? `\\${byte.toString(8).padStart(3, '0')}`
    : character;
};

/**
 * Hands pdf-lib the parsed `font`, with one glyph a character. OpenType shaping
 * would dominate the cost of a report, and the bundled scripts do not need it.
 */
const createUnshapedFontkit = (
  font: Font,
): Parameters<PDFDocument['registerFontkit']>[0] => ({
  create: () => ({
    postscriptName: font.postscriptName,
    unitsPerEm: font.unitsPerEm,
    ascent: font.ascent,
    descent: font.descent,
    italicAngle: 0,
    capHeight: font.capHeight,
    xHeight: font.xHeight,
    bbox: font.bbox,
    // Read only when a whole font is embedded.
    characterSet: [],
    glyphForCodePoint: codePoint => font.glyphForCodePoint(codePoint),
    layout: text => ({glyphs: font.glyphsForString(text)}),
    createSubset: () => font.createSubset(),
  }),
});

const encodeGlyph = (
  {key, pdfFont, font, glyphs}: EmbeddedFont,
  character: string,
): Glyph => {
  const {advanceWidth} = font.glyphForCodePoint(character.codePointAt(0) ?? 0);
  const glyph = {
    fontKey: key,
    code: Array.from(pdfFont.encodeText(character).asBytes(), escapeByte).join(
      '',
    ),
    width: advanceWidth / font.unitsPerEm,
    isSpace: character === ' ',
  };
  glyphs.set(character, glyph);
  return glyph;
};

export const createGlyphSource = async (
  document: PDFDocument,
  library: FontLibrary,
): Promise<GlyphSource> => {
  const fontsByFileName = new Map<string, EmbeddedFont>();
  /** `null`: no font has the character. Absent: Inter has it. */
  const fallbackFonts = new Map<string, EmbeddedFont | null>();

  const embedFont = async ({
    fileName,
    bytes,
    font,
  }: LoadedFont): Promise<EmbeddedFont> => {
    document.registerFontkit(createUnshapedFontkit(font));
    const embeddedFont = {
      key: `F${fontsByFileName.size}`,
      pdfFont: await document.embedFont(bytes, {subset: true}),
      font,
      glyphs: new Map(),
    };
    fontsByFileName.set(fileName, embeddedFont);
    return embeddedFont;
  };

  const interFonts = {
    regular: await embedFont(await library.loadFont(INTER_FILES.regular)),
    bold: await embedFont(await library.loadFont(INTER_FILES.bold)),
  };

  const loadFallbackFont = async (character: string): Promise<void> => {
    const loadedFont = await library.findFont(character);
    if (loadedFont?.fileName !== INTER_FILES.regular) {
      fallbackFonts.set(
        character,
        loadedFont &&
          (fontsByFileName.get(loadedFont.fileName) ??
            (await embedFont(loadedFont))),
      );
    }
  };

  const getGlyph: GlyphSource['getGlyph'] = (character, weight) => {
    const fallbackFont = fallbackFonts.get(character);
    if (fallbackFont === null) {
      return getGlyph(MISSING_GLYPH_SUBSTITUTE, weight);
    }
    const font = fallbackFont ?? interFonts[weight];
    return font.glyphs.get(character) ?? encodeGlyph(font, character);
  };

  return {
    async loadFonts(texts) {
      const characters = new Set(
        Array.from(texts).flatMap(findUncommonCharacters),
      );
      for (const character of characters) {
        await loadFallbackFont(character);
      }
    },
    getGlyph,
    listFonts: () => [...fontsByFileName.values()],
  };
};
