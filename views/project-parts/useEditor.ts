import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useBusyAction} from '../shell/useBusyAction';
import {useNavigation} from '../shell/useNavigation';

export interface Editor {
  /** The edited row's id, or the one that a new row will get. */
  rowId: string;
  /** Stays true after a successful `finishEditing`, while the screen slides away. */
  isFinishing: boolean;
  /** Runs `action`, then `leave` (default: close). A failure keeps the form. */
  finishEditing: (
    action: () => Promise<unknown>,
    leave?: () => Promise<void>,
  ) => Promise<void>;
}

/** The life cycle of an editor screen. A `null` id edits a new row. */
export const useEditor = (existingRowId: string | null): Editor => {
  const navigation = useNavigation();
  const [rowId] = useState(() => existingRowId ?? createUuid());
  const [isBusy, runAction] = useBusyAction();
  const [hasFinished, setHasFinished] = useState(false);

  const finishEditing: Editor['finishEditing'] = async (
    action,
    leave = navigation.close,
  ) => {
    if (hasFinished) {
      return;
    }
    await runAction(async () => {
      await action();
      setHasFinished(true);
      await leave();
    });
  };

  return {rowId, isFinishing: isBusy || hasFinished, finishEditing};
};
