import {EMPTY_TAKE_SETTINGS} from '../../domain/logState';
import type {TakeFlag, TakeSettings} from '../../domain/rows';
import type {Random} from './random';
import type {SampleLibrary} from './sampleLibrary';

export const METRES_PER_FOOT = 0.3048;
export const CENTIMETRES_PER_INCH = 2.54;

const STOPS = ['T2', 'T2 ½', 'T2.8', 'T2.8 ⅓', 'T4', 'T5.6', 'T8'];
const TILTS = ['0°', '0°', '−5°', '+2°', '−12°', '+8°'];
const FLAGS: TakeFlag[] = ['pickup', 'mos', 'tailSlate', 'vfx', 'noGood'];
const NOTES = [
  'Best for performance',
  'Boom in frame',
  'Focus soft on the turn',
  'From the door',
  'Clean plate',
  'Aircraft over the last line',
  'Practical flickers at the head; clean after the line. Tracking markers on the left window.',
];

/** The settings that stay the same through one camera's takes of a setup. */
export const generateSetupSettings = (
  random: Random,
  {lenses, filters, luts}: SampleLibrary,
): TakeSettings => {
  const lens = random.pickItem(lenses);
  const filterIds = Array.from(
    {length: random.getInteger(0, 2)},
    () => random.pickItem(filters).id,
  );
  const generateFocusM = () => random.getInteger(3, 30) * METRES_PER_FOOT;
  return {
    ...EMPTY_TAKE_SETTINGS,
    lensId: lens.id,
    focalMm:
      lens.focalMaxMm === null
        ? null
        : random.getInteger(lens.focalMm, lens.focalMaxMm),
    filterIds: [...new Set(filterIds)],
    lutId: random.pickItem(luts).id,
    stop: random.pickItem(STOPS),
    focusM: generateFocusM(),
    focusEndM: random.getBoolean(0.2) ? generateFocusM() : null,
    shutter: '172.8°',
    iso: random.pickItem([800, 800, 800, 1280]),
    whiteBalanceK: random.pickItem([3200, 4300, 5600]),
    fps: random.getBoolean(0.05) ? 48 : 23.976,
    heightCm: random.getInteger(18, 78) * CENTIMETRES_PER_INCH,
    tilt: random.pickItem(TILTS),
  };
};

export const generateTakeMarks = (
  random: Random,
): Pick<TakeSettings, 'circled' | 'flags' | 'notes'> => {
  const circled = random.getBoolean(0.3);
  return {
    circled,
    flags: !circled && random.getBoolean(0.2) ? [random.pickItem(FLAGS)] : [],
    notes: random.getBoolean(0.25) ? random.pickItem(NOTES) : '',
  };
};
