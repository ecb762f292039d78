import {useAppDispatch} from '../../store/hooks';
import {deleteLibraryRows} from '../../store/libraryThunks';
import type {LibraryRowKey} from '../../store/libraryThunks';
import {useNotice} from '../shell/useNotice';

/** Reports rows that were added in bulk, with an Undo that deletes them. */
export const useAdditionNotice = (
  projectId: string,
): ((message: string, addedRows: LibraryRowKey[]) => void) => {
  const dispatch = useAppDispatch();
  const {showUndo} = useNotice();
  return (message, addedRows) =>
    showUndo(message, () => dispatch(deleteLibraryRows(projectId, addedRows)));
};
