import type {TextStyle} from 'react-native';

/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  slate: {
    fontFamily: fonts.bold,
    fontSize: 60,
    lineHeight: 68,
    letterSpacing: -1.5,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.7,
  },
  figure: {
    fontFamily: fonts.bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.3,
  },
  subtitle: {
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  heading: {fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22},
  value: {fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21},
  row: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  control: {fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18},
  note: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 19},
  captionStrong: {fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  tag: {fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14},
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The largest system text size that the fixed parts of Log can hold. */
export const MAX_FONT_SCALE = 1.5;
