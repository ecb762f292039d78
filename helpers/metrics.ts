export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {
  tag: 6,
  badge: 8,
  tile: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  logButton: 64,
  /** The width of the centred column on a tablet. */
  column: 640,
} as const;

export const opacities = {pressed: 0.6, disabled: 0.45} as const;
