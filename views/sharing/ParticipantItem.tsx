import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import type {Participant, Permission} from '../../domain/roles';
import type {Message} from '../../i18n/createMessages';
import {useAppDispatch, useServices} from '../../store/hooks';
import {sendInvite} from '../../store/sharingThunks';
import {useSubscriptionGate} from '../paywall/useSubscriptionGate';
import {useBusyAction} from '../shell/useBusyAction';
import {useNotice} from '../shell/useNotice';
import {messages, reasonMessages} from './messages';
import {ParticipantRow} from './ParticipantRow';
import {ParticipantSheet} from './ParticipantSheet';

interface ParticipantItemProps {
  participant: Participant;
}

/** A participant's row with the changes that the owner can make to it. */
export const ParticipantItem: FC<ParticipantItemProps> = ({participant}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {serverFunctions} = useServices();
  const {showSuccess} = useNotice();
  const runGated = useSubscriptionGate();
  const [isBusy, runAction] = useBusyAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {projectId, id: participantId, email} = participant;

  const sendChange = async (
    request: () => Promise<unknown>,
    successMessage?: Message,
  ): Promise<void> => {
    if ((await runAction(request, {reasonMessages})) && successMessage) {
      showSuccess(formatMessage(successMessage, {email}));
    }
  };

  const changePermission = (permission: Permission): Promise<void> => {
    setIsSheetOpen(false);
    const sendPermission = (): Promise<void> =>
      sendChange(() =>
        serverFunctions.callFunction('setPermission', {
          projectId,
          participantId,
          permission,
        }),
      );
    return permission === 'write' ? runGated(sendPermission) : sendPermission();
  };

  const resendInvite = (): Promise<void> => {
    setIsSheetOpen(false);
    return runGated(() =>
      sendChange(
        () => dispatch(sendInvite(projectId, email, participant.permission)),
        messages.invited,
      ),
    );
  };

  const removeParticipant = (): Promise<void> => {
    setIsSheetOpen(false);
    return sendChange(
      () =>
        serverFunctions.callFunction('removeParticipant', {
          projectId,
          participantId,
        }),
      messages.removed,
    );
  };

  return (
    <>
      <ParticipantRow
        participant={participant}
        isBusy={isBusy}
        onManage={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ParticipantSheet
          participant={participant}
          onPermissionChange={changePermission}
          onResend={resendInvite}
          onRemove={removeParticipant}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
