/**
 * Sizes and ranges of stored values. `firestore.rules` enforces the same ones,
 * so a form must not accept a value outside them.
 */

export interface NumberRange {
  min: number;
  max: number;
}

/** Maximum lengths in UTF-16 code units. */
export const MAX_LENGTH = {
  /** Project, company, set, make, model, media, unit, filter, LUT, crew, role. */
  name: 80,
  serial: 40,
  rollCode: 20,
  episode: 12,
  scene: 20,
  setupSuffix: 4,
  /** Stop, shutter and tilt. */
  setting: 20,
  notes: 1000,
  email: 254,
  subject: 200,
  message: 5000,
} as const;

export const RANGES = {
  dayNumber: {min: 0, max: 999},
  slateNumber: {min: 1, max: 99999},
  takeNumber: {min: 1, max: 9999},
  clipNumber: {min: 1, max: 99999},
  focalMm: {min: 1, max: 5000},
  focusM: {min: 0, max: 10000},
  heightCm: {min: 0, max: 1000000},
  iso: {min: 25, max: 25600},
  whiteBalanceK: {min: 1700, max: 12000},
  fps: {min: 1, max: 240},
} as const satisfies Record<string, NumberRange>;

export const MAX_FILTERS_PER_TAKE = 12;
export const MAX_CREW_PER_ROLL = 20;
export const MAX_RECIPIENTS = 200;
export const MAX_PASTE_LENGTH = 1_000_000;
export const MAX_PASTE_ROWS = 2000;
export const MAX_LOGO_BYTES = 500_000;
export const MAX_LOGO_PIXELS = 512;
