import CircleUser from 'lucide-react-native/icons/circle-user';
import Lock from 'lucide-react-native/icons/lock';
import MailX from 'lucide-react-native/icons/mail-x';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {getServerErrorReason} from '../../domain/serverApi';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {dismissInvite} from '../../store/inviteThunks';
import {selectUser} from '../../store/session';
import {SignOutButton} from '../settings/SignOutButton';
import {FailureState} from '../shell/FailureState';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';
import {SignInPrompt} from './SignInPrompt';

interface InviteFailureProps {
  error: unknown;
  onRetry: () => void;
}

export const InviteFailure: FC<InviteFailureProps> = ({error, onRetry}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const email = useAppSelector(selectUser)?.email;
  const reason = getServerErrorReason(error);

  switch (reason) {
    case 'subscriptionRequired':
      return (
        <EmptyState
          icon={Lock}
          title={formatMessage(messages.subscriptionRequiredTitle)}
          message={formatMessage(messages.subscriptionRequired)}>
          <Button
            label={formatMessage(messages.seePlans)}
            onPress={() =>
              navigation.showModal('Paywall', {onSubscribed: onRetry})
            }
          />
        </EmptyState>
      );
    case 'unauthenticated':
      return <SignInPrompt onReturn={onRetry} />;
    case 'inviteAddressMismatch':
      return (
        <EmptyState
          icon={CircleUser}
          title={formatMessage(messages.inviteAddressMismatchTitle)}
          message={formatMessage(messages.inviteAddressMismatch, {email})}>
          <SignOutButton
            variant="primary"
            label={formatMessage(messages.switchAccount)}
          />
        </EmptyState>
      );
    case 'inviteExpired':
    case 'inviteUsed':
    case 'inviteInvalid':
      return (
        <EmptyState
          icon={MailX}
          title={formatMessage(messages[`${reason}Title`])}
          message={formatMessage(messages[reason])}>
          <Button
            label={formatMessage(messages.otherLink)}
            onPress={() => dispatch(dismissInvite())}
          />
        </EmptyState>
      );
    default:
      return (
        <FailureState
          title={formatMessage(messages.failedTitle)}
          error={error}
          onRetry={onRetry}
        />
      );
  }
};
