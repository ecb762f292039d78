import type {TakeSettings} from './rows';

export type FocusSettings = Pick<
  TakeSettings,
  'focusM' | 'focusEndM' | 'isFocusInfinite'
>;

/** Metres or `Infinity`. `endM` is `null` unless the focus is pulled. */
export interface FocusRange {
  startM: number | null;
  endM: number | null;
}

export const getFocusRange = ({
  focusM,
  focusEndM,
  isFocusInfinite,
}: FocusSettings): FocusRange => {
  if (!isFocusInfinite) {
    return {startM: focusM, endM: focusEndM};
  }
  return focusM === null
    ? {startM: Infinity, endM: focusEndM}
    : {startM: focusM, endM: focusEndM ?? Infinity};
};

/** The inverse of `getFocusRange`: JSON has no `Infinity`, so it is a flag. */
export const getFocusSettings = ({startM, endM}: FocusRange): FocusSettings => {
  const pullEndM = startM === null || endM === startM ? null : endM;
  return {
    focusM: startM === Infinity ? null : startM,
    focusEndM: pullEndM === Infinity ? null : pullEndM,
    isFocusInfinite: startM === Infinity || pullEndM === Infinity,
  };
};
