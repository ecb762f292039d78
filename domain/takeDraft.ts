import pick from 'lodash/pick';
import {EMPTY_TAKE_SETTINGS} from './logState';
import type {TakeFlag, TakeSettings} from './rows';

const SETUP_FLAGS: readonly TakeFlag[] = ['mos', 'vfx'];

export const isFalseClip = ({flags}: Pick<TakeSettings, 'flags'>): boolean =>
  flags.includes('falseClip');

/** Whether `draft` holds input that belongs to one take and that a new setup discards. */
export const hasNoteOrCircle = (draft: TakeSettings): boolean =>
  draft.circled || draft.notes.trim() !== '';

/** Drops the slate, ids and timestamps of a take. */
export const toTakeSettings = (take: TakeSettings): TakeSettings => ({
  ...EMPTY_TAKE_SETTINGS,
  ...pick(take, Object.keys(EMPTY_TAKE_SETTINGS)),
});

/** The draft of the next take of the same setup. */
export const clearTakeFields = (draft: TakeSettings): TakeSettings => ({
  ...draft,
  circled: false,
  notes: '',
  flags: draft.flags.filter(flag => SETUP_FLAGS.includes(flag)),
});

/** Clears the measurements and flags that last for one setup. */
export const clearSetupFields = (draft: TakeSettings): TakeSettings => ({
  ...draft,
  focusM: null,
  focusEndM: null,
  isFocusInfinite: false,
  heightCm: null,
  tilt: null,
  flags: draft.flags.filter(flag => !SETUP_FLAGS.includes(flag)),
});
