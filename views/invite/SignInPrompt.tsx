import LogIn from 'lucide-react-native/icons/log-in';
import {useRef} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useNavigation} from '../shell/useNavigation';
import {useScreenEvent} from '../shell/useScreenEvent';
import {messages} from './messages';

interface SignInPromptProps {
  /** Called when the sign-in screen has closed. */
  onReturn: () => void;
}

/** Signs in above the invite screen, since closing that dismisses the invite. */
export const SignInPrompt: FC<SignInPromptProps> = ({onReturn}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const hasOpenedSignIn = useRef(false);
  useScreenEvent('appear', () => hasOpenedSignIn.current && onReturn());

  const openSignIn = (): Promise<void> => {
    hasOpenedSignIn.current = true;
    return navigation.showModal('SignIn', {});
  };

  return (
    <EmptyState
      icon={LogIn}
      title={formatMessage(messages.signInTitle)}
      message={formatMessage(messages.signInMessage)}>
      <Button label={formatMessage(messages.signIn)} onPress={openSignIn} />
    </EmptyState>
  );
};
