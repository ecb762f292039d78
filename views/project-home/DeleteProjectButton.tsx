import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import type {Project} from '../../domain/rows';
import {useAppDispatch} from '../../store/hooks';
import {deleteProject} from '../../store/projectThunks';
import {selectTakeLoadProgress} from '../../store/rowSelectors';
import {useBusyAction} from '../shell/useBusyAction';
import {useNotice} from '../shell/useNotice';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {messages} from './messages';

interface DeleteProjectButtonProps {
  project: Project;
}

export const DeleteProjectButton: FC<DeleteProjectButtonProps> = ({
  project: {id, name, memberIds},
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {showSuccess} = useNotice();
  const [isDeleting, runAction] = useBusyAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const takeCount = useVisibleSelector(
    state => selectTakeLoadProgress(state, id).totalCount,
  );

  // The shell returns to Projects when the open project disappears.
  const confirmDeletion = async (): Promise<void> => {
    setIsConfirming(false);
    await dispatch(deleteProject(id));
    showSuccess(formatMessage(messages.deleted, {name}));
  };

  return (
    <>
      <Button
        label={formatMessage(messages.delete)}
        icon={Trash}
        variant="dangerQuiet"
        isBusy={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={formatMessage(messages.deleteTitle, {name})}
          message={formatMessage(messages.deleteMessage, {
            takeCount,
            memberCount: memberIds.length,
          })}
          confirmLabel={formatMessage(messages.delete)}
          isDestructive
          onConfirm={() => runAction(confirmDeletion)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
