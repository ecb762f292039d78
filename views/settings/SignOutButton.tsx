import type {FC} from 'react';
import {useIntl} from 'react-intl';
import type {ButtonVariant} from '../../components/Button';
import {useAppDispatch} from '../../store/hooks';
import {signOut} from '../../store/sessionThunks';
import {selectPendingChangeCount} from '../../store/syncStatus';
import {ConfirmedActionButton} from '../shell/ConfirmedActionButton';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {messages} from './messages';

interface SignOutButtonProps {
  label: string;
  variant: ButtonVariant;
}

export const SignOutButton: FC<SignOutButtonProps> = props => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const changeCount = useVisibleSelector(selectPendingChangeCount);
  return (
    <ConfirmedActionButton
      {...props}
      confirmTitle={formatMessage(messages.signOutTitle, {changeCount})}
      confirmMessage={formatMessage(messages.signOutMessage, {changeCount})}
      action={() => dispatch(signOut())}
    />
  );
};
