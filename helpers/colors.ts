export const colors = {
  background: '#0C0D10',
  surface: '#17191E',
  surfaceRaised: '#22252C',
  border: '#2F333C',
  textPrimary: '#F4F5F7',
  textSecondary: '#A3A9B5',
  accent: '#FFB224',
  accentSurface: '#33270F',
  onAccent: '#1A1200',
  brandRing: '#EE9208',
  success: '#4CD38A',
  danger: '#FF6B66',
  dangerSurface: '#331A1B',
  scrim: 'rgba(0, 0, 0, 0.66)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

const CAMERA_COLORS = [
  '#FF6B66',
  '#62A8FF',
  '#4CD38A',
  '#F5DC5C',
  '#B79BFF',
  '#4FD6D0',
];

/** Camera A is red and B is blue, as on set; the palette repeats after F. */
export const getCameraColor = (letter: string): string =>
  CAMERA_COLORS[
    (letter.charCodeAt(0) - 'A'.charCodeAt(0)) % CAMERA_COLORS.length
  ] ?? colors.textSecondary;
