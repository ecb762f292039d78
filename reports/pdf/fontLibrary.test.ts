import range from 'lodash/range';
import {readFontFile} from '../../dev/testing/reportFiles';
import {findUncommonCharacters, normalizePrintedText} from '../printableText';
import {createFontLibrary, INTER_FILES} from './fontLibrary';

const fonts = createFontLibrary(readFontFile);

test.each(Object.values(INTER_FILES))(
  '%s has every character that is printed without a look-up',
  async fileName => {
    const {font} = await fonts.loadFont(fileName);
    const missingCodePoints = range(0x20, 0x2300).filter(codePoint => {
      const character = String.fromCodePoint(codePoint);
      return (
        normalizePrintedText(character) === character &&
        findUncommonCharacters(character).length === 0 &&
        !font.hasGlyphForCodePoint(codePoint)
      );
    });
    expect(missingCodePoints).toEqual([]);
  },
);

test('Inter Bold has the characters of Inter Regular', async () => {
  const regular = await fonts.loadFont(INTER_FILES.regular);
  const bold = await fonts.loadFont(INTER_FILES.bold);
  expect(bold.font.characterSet).toEqual(regular.font.characterSet);
});
