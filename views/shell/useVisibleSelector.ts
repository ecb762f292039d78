import {useRef} from 'react';
import {useAppSelector} from '../../store/hooks';
import type {RootState} from '../../store/types';
import {useIsScreenVisible} from './ScreenVisibility';

/**
 * `useAppSelector` that keeps its last result while the screen is covered.
 * Covered screens stay mounted, and must cost nothing when a take is logged.
 */
export const useVisibleSelector = <Result>(
  selector: (state: RootState) => Result,
): Result => {
  const isVisible = useIsScreenVisible();
  const lastSelection = useRef<{result: Result}>(null);
  return useAppSelector(state => {
    if (isVisible || lastSelection.current === null) {
      lastSelection.current = {result: selector(state)};
    }
    return lastSelection.current.result;
  });
};
