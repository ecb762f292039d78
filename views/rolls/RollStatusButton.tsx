import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import type {Roll} from '../../domain/rows';
import {useAppDispatch} from '../../store/hooks';
import {setRollStatus} from '../../store/rollThunks';
import {useAction} from '../shell/useAction';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';

const TRANSITIONS = {
  open: {
    nextStatus: 'closed',
    variant: 'tinted',
    label: messages.close,
    accessibilityLabel: messages.closeLabel,
    notice: messages.closedNotice,
  },
  closed: {
    nextStatus: 'open',
    variant: 'secondary',
    label: messages.reopen,
    accessibilityLabel: messages.reopenLabel,
    notice: messages.reopenedNotice,
  },
} as const;

interface RollStatusButtonProps {
  roll: Roll;
}

/** Closes an open roll or reopens a closed one, at once and with Undo. */
export const RollStatusButton: FC<RollStatusButtonProps> = ({
  roll: {projectId, id, code, status},
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const {showUndo} = useNotice();
  const transition = TRANSITIONS[status];

  const changeStatus = async (): Promise<void> => {
    await dispatch(setRollStatus(projectId, id, transition.nextStatus));
    showUndo(formatMessage(transition.notice, {code}), () =>
      dispatch(setRollStatus(projectId, id, status)),
    );
  };

  return (
    <Button
      label={formatMessage(transition.label)}
      accessibilityLabel={formatMessage(transition.accessibilityLabel, {code})}
      variant={transition.variant}
      size="compact"
      onPress={() => runAction(changeStatus)}
    />
  );
};
