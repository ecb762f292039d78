import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Field} from '../../components/forms/Field';
import {TextBox} from '../../components/forms/TextBox';
import {
  findSignInCode,
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '../../domain/signInCodeText';
import {fonts} from '../../helpers/typography';
import {signInWithCode} from '../../store/accountThunks';
import {useAppDispatch, useServices} from '../../store/hooks';
import {PasteButton} from '../shell/PasteButton';
import {useNotice} from '../shell/useNotice';
import {useInlineAction} from '../shell/useInlineAction';
import {messages, reasonMessages} from './messages';
import {SignInLayout} from './SignInLayout';
import {useCountdown} from './useCountdown';

const RESEND_DELAY_MS = 30_000;
const CODE_PLACEHOLDER = '·'.repeat(SIGN_IN_CODE_LENGTH);

interface CodeStepProps {
  email: string;
  /** Absent when the address is fixed. */
  onChangeEmail?: () => void;
  onSignedIn: () => void;
}

export const CodeStep: FC<CodeStepProps> = ({
  email,
  onChangeEmail,
  onSignedIn,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {serverFunctions} = useServices();
  const {showSuccess} = useNotice();
  const {
    isBusy,
    failure,
    setFailure,
    runAction: runRequest,
  } = useInlineAction(reasonMessages);
  const [seconds, restartCountdown] = useCountdown(RESEND_DELAY_MS);
  const [code, setCode] = useState('');

  const submitCode = (digits: string): void => {
    if (digits.length < SIGN_IN_CODE_LENGTH) {
      setFailure({message: messages.codeIncomplete});
      return;
    }
    runRequest(async () => {
      await dispatch(signInWithCode(email, digits));
      onSignedIn();
    });
  };

  const changeCode = (text: string): void => {
    const digits = normalizeSignInCode(text, code);
    setCode(digits);
    setFailure(null);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) {
      submitCode(digits);
    }
  };

  const pasteCode = (text: string): void => {
    const pastedCode = findSignInCode(text);
    if (pastedCode === null) {
      setFailure({message: messages.nothingToPaste});
    } else {
      setCode(pastedCode);
      submitCode(pastedCode);
    }
  };

  const resendCode = (): Promise<void> =>
    runRequest(async () => {
      setCode('');
      await serverFunctions.callFunction('requestCode', {email});
      restartCountdown();
      showSuccess(formatMessage(messages.resent));
    });

  const isSigningIn = isBusy && code !== '';
  const idleLabel =
    failure?.isRetryable && code !== '' ? messages.retry : messages.signIn;
  return (
    <SignInLayout
      title={formatMessage(messages.codeTitle)}
      message={formatMessage(messages.codeIntro, {email})}
      footer={
        <Button
          label={formatMessage(isSigningIn ? messages.signingIn : idleLabel)}
          isBusy={isSigningIn}
          onPress={() => submitCode(code)}
        />
      }>
      <Field
        label={formatMessage(messages.code)}
        error={failure ? formatMessage(failure.message) : undefined}>
        <TextBox
          aria-label={formatMessage(messages.code)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          placeholder={CODE_PLACEHOLDER}
          value={code}
          isInvalid={failure !== null}
          onChangeText={changeCode}
          style={styles.code}
          trailing={
            <PasteButton
              accessibilityLabel={formatMessage(messages.paste)}
              failureMessage={messages.nothingToPaste}
              onPaste={pasteCode}
            />
          }
        />
      </Field>
      <View style={styles.links}>
        <Button
          variant="text"
          size="inline"
          label={formatMessage(
            seconds > 0 ? messages.resendIn : messages.resend,
            {seconds},
          )}
          isDisabled={seconds > 0 || isSigningIn}
          isBusy={isBusy && !isSigningIn}
          onPress={resendCode}
        />
        {onChangeEmail && (
          <Button
            variant="text"
            size="inline"
            label={formatMessage(messages.changeEmail)}
            isDisabled={isSigningIn}
            onPress={onChangeEmail}
          />
        )}
      </View>
    </SignInLayout>
  );
};

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: fonts.bold,
    fontSize: 30,
    letterSpacing: 10,
    fontVariant: ['tabular-nums'],
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
