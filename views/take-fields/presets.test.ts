import {buildTakeSettings} from '../../dev/testing/builders';
import {formatDistance, parseDistance} from '../../domain/distance';
import {DISTANCE_UNITS} from '../../domain/rows';
import {TEXT_SETTINGS} from '../../domain/takeFields';
import type {TextSetting} from '../../domain/takeFields';
import {FOCUS_PRESETS, HEIGHT_PRESETS, SETTING_PRESETS} from './presets';

const readBack = (setting: TextSetting, presets: string[]) =>
  presets.map(text =>
    setting.format(buildTakeSettings(setting.getPatch(text))),
  );

test.each(['tilt', 'fps', 'shutter', 'iso', 'whiteBalance'] as const)(
  'each %s preset reads back unchanged',
  name => {
    const presets = SETTING_PRESETS[name];
    expect(readBack(TEXT_SETTINGS.metric[name], presets)).toEqual(presets);
  },
);

test.each(DISTANCE_UNITS)('each %s height reads back unchanged', unit => {
  const presets = HEIGHT_PRESETS[unit];
  expect(readBack(TEXT_SETTINGS[unit].height, presets)).toEqual(presets);
});

test.each(DISTANCE_UNITS)('each %s focus reads back unchanged', unit => {
  const texts = FOCUS_PRESETS[unit].map(text =>
    formatDistance(parseDistance(text, unit) ?? NaN, unit),
  );
  expect(texts).toEqual(FOCUS_PRESETS[unit]);
});
