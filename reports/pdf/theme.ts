import type {PaperSize} from '../../domain/rows';

/** All lengths are in points. */

export interface TextStyle {
  weight: 'regular' | 'bold';
  size: number;
  letterSpacing?: number;
}

export const PAGE_SIZES: Record<PaperSize, {width: number; height: number}> = {
  A4: {width: 841.89, height: 595.28},
  Letter: {width: 792, height: 612},
};

export const MARGINS = {side: 33, top: 30, bottom: 42} as const;

export const INK = {
  text: '#111111',
  secondary: '#666666',
  white: '#FFFFFF',
  panel: '#F3F3F3',
  circledRow: '#FFF4DC',
  rowRule: '#D9D9D9',
  groupRule: '#777777',
} as const;

export const TEXT_STYLES = {
  title: {weight: 'bold', size: 19, letterSpacing: -0.3},
  longTitle: {weight: 'bold', size: 13},
  badge: {weight: 'bold', size: 16},
  initials: {weight: 'bold', size: 14},
  label: {weight: 'bold', size: 6.5, letterSpacing: 0.3},
  body: {weight: 'regular', size: 9},
  bodyBold: {weight: 'bold', size: 9},
  cell: {weight: 'regular', size: 8},
  cellBold: {weight: 'bold', size: 8},
  footer: {weight: 'regular', size: 7.5},
} as const satisfies Record<string, TextStyle>;

export const LINE_HEIGHT = 12;
