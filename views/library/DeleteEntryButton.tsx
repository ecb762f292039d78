import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {useAppStore} from '../../store/hooks';
import {selectReferenceCount} from '../../store/librarySelectors';
import {deleteLibraryRows, restoreLibraryRow} from '../../store/libraryThunks';
import type {LibraryRowKey} from '../../store/libraryThunks';
import {loadProjectTakes} from '../../store/rowThunks';
import {useBusyAction} from '../shell/useBusyAction';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';

interface DeleteEntryButtonProps {
  projectId: string;
  rowKey: LibraryRowKey;
  name: string;
  onDeleted: () => void;
}

export const DeleteEntryButton: FC<DeleteEntryButtonProps> = ({
  projectId,
  rowKey,
  name,
  onDeleted,
}) => {
  const {formatMessage} = useIntl();
  const {dispatch, getState} = useAppStore();
  const {showUndo} = useNotice();
  const [isBusy, runAction] = useBusyAction();

  const deleteEntry = async (): Promise<void> => {
    const isCrew = rowKey.table === 'crew';
    if (!isCrew) {
      await dispatch(loadProjectTakes(projectId));
    }
    await dispatch(deleteLibraryRows(projectId, [rowKey]));
    const count = selectReferenceCount(getState(), projectId, rowKey);
    onDeleted();
    showUndo(
      formatMessage(
        isCrew ? messages.deletedFromRolls : messages.deletedFromTakes,
        {name, count},
      ),
      () => dispatch(restoreLibraryRow(projectId, rowKey)),
    );
  };

  return (
    <Button
      label={formatMessage(messages.delete)}
      variant="danger"
      isBusy={isBusy}
      onPress={() => runAction(deleteEntry)}
    />
  );
};
