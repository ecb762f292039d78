import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import type {BackupSummary} from '../../domain/serverApi';
import {useServices} from '../../store/hooks';
import {useAction} from '../shell/useAction';
import {useInlineAction} from '../shell/useInlineAction';
import {useIsMounted} from '../shell/useIsMounted';
import {useShowProject} from '../shell/useShowProject';
import {formatBackupTime} from './formatBackupTime';
import {messages, reasonMessages} from './messages';

interface RestoreSheetProps {
  backup: BackupSummary;
  /** Resolves to the new project's id, or to `null` if the user has signed out. */
  onRestore: () => Promise<string | null>;
  onClose: () => void;
}

export const RestoreSheet: FC<RestoreSheetProps> = ({
  backup: {projectName, takeCount, createdAt},
  onRestore,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const {notices} = useServices();
  const showProject = useShowProject();
  const isMounted = useIsMounted();
  const runAction = useAction();
  const {
    isBusy,
    failure,
    runAction: runRequest,
  } = useInlineAction(reasonMessages, messages.restoreFailed);

  const restoreAndShowProject = async (): Promise<void> => {
    const projectId = await onRestore();
    if (projectId === null) {
      return;
    }
    const message = formatMessage(messages.restored, {projectName});
    if (isMounted()) {
      onClose();
      notices.showNotice({tone: 'success', message});
      await showProject(projectId);
      return;
    }
    // The user may be logging by now, and opening the copy would redirect their takes.
    notices.showNotice({
      tone: 'success',
      message,
      action: {
        label: formatMessage(messages.open),
        onPress: () => runAction(() => showProject(projectId)),
      },
    });
  };

  return (
    <ConfirmSheet
      title={formatMessage(messages.restoreTitle, {projectName})}
      message={formatMessage(messages.restoreMessage, {
        date: formatBackupTime(createdAt),
        takeCount,
      })}
      confirmLabel={formatMessage(
        isBusy ? messages.restoring : messages.restoreConfirm,
      )}
      cancelLabel={isBusy ? formatMessage(messages.hideProgress) : undefined}
      isBusy={isBusy}
      onConfirm={() => runRequest(restoreAndShowProject)}
      onClose={onClose}>
      {failure && (
        <Banner tone="error" message={formatMessage(failure.message)} />
      )}
    </ConfirmSheet>
  );
};
