import {useAppDispatch} from '../../store/hooks';
import type {AppThunk} from '../../store/types';
import {useBusyAction} from '../shell/useBusyAction';

/** Dispatches a sheet's thunk and calls `onClose` only if it succeeds. */
export const useSheetAction = (
  onClose: () => void,
): [
  isBusy: boolean,
  submit: (thunk: AppThunk<Promise<void>>) => Promise<void>,
] => {
  const dispatch = useAppDispatch();
  const [isBusy, runAction] = useBusyAction();
  const submitThunk = async (thunk: AppThunk<Promise<void>>): Promise<void> => {
    if (await runAction(() => dispatch(thunk))) {
      onClose();
    }
  };
  return [isBusy, submitThunk];
};
