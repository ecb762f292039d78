import type {LabeledValue} from '../table';
import type {GlyphSource} from './glyphSource';
import {getTextWidth, loadAndLayoutText} from './layoutText';
import type {TextLine} from './layoutText';
import {TEXT_STYLES} from './theme';
import type {TextStyle} from './theme';

/** A value under its label. */
export interface Field {
  labelLines: TextLine[];
  valueLines: TextLine[];
  width: number;
}

export const layoutFields = async (
  glyphSource: GlyphSource,
  values: readonly LabeledValue[],
  style: TextStyle,
  maxWidth?: number,
): Promise<Field[]> => {
  const fields: Field[] = [];
  for (const {label, value} of values) {
    const labelSpan = {text: label.toUpperCase(), style: TEXT_STYLES.label};
    const labelLines = await loadAndLayoutText(
      glyphSource,
      [labelSpan],
      maxWidth,
    );
    const valueLines = await loadAndLayoutText(
      glyphSource,
      [{text: value, style}],
      maxWidth,
    );
    const width = getTextWidth([...labelLines, ...valueLines]);
    fields.push({labelLines, valueLines, width});
  }
  return fields;
};
