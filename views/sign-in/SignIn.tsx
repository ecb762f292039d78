import Lock from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSessionStatus, selectUser} from '../../store/session';
import {restoreSession} from '../../store/sessionThunks';
import {useNavigation} from '../shell/useNavigation';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {messages} from './messages';

/** The root while signed out, and a modal when sync needs a new sign-in. */
export const SignIn: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const status = useAppSelector(selectSessionStatus);
  const user = useAppSelector(selectUser);
  const [isModal] = useState(user !== null);
  const [email, setEmail] = useState(user?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (status === 'failed') {
    return (
      <Screen>
        <EmptyState
          icon={Lock}
          title={formatMessage(messages.lockedTitle)}
          message={formatMessage(messages.lockedMessage)}>
          <Button
            label={formatMessage(messages.retry)}
            onPress={() => dispatch(restoreSession())}
          />
        </EmptyState>
      </Screen>
    );
  }
  return isCodeSent ? (
    <CodeStep
      email={email}
      onChangeEmail={isModal ? undefined : () => setIsCodeSent(false)}
      onSignedIn={() => isModal && navigation.close()}
    />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={address => {
        setEmail(address);
        setIsCodeSent(true);
      }}
    />
  );
};
