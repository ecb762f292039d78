import {useFormik} from 'formik';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EMAIL_INPUT_PROPS} from '../../components/forms/emailInputProps';
import {Form} from '../../components/forms/Form';
import {TextField} from '../../components/forms/TextField';
import {codeRequestSchema} from '../../domain/signInCodeText';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectPendingInviteToken} from '../../store/invite';
import {selectUser} from '../../store/session';
import {useInlineAction} from '../shell/useInlineAction';
import {messages, reasonMessages} from './messages';
import {SignInLayout} from './SignInLayout';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export const EmailStep: FC<EmailStepProps> = ({initialEmail, onCodeSent}) => {
  const {formatMessage} = useIntl();
  const {serverFunctions} = useServices();
  const isRenewal = useAppSelector(selectUser) !== null;
  const hasInvite = useAppSelector(selectPendingInviteToken) !== null;
  const {
    isBusy,
    failure,
    runAction: runRequest,
  } = useInlineAction(reasonMessages);
  const formik = useFormik({
    initialValues: {email: initialEmail},
    validationSchema: codeRequestSchema,
    onSubmit: values =>
      runRequest(async () => {
        const {email} = codeRequestSchema.cast(values);
        await serverFunctions.callFunction('requestCode', {email});
        onCodeSent(email);
      }),
  });
  const idleLabel = failure?.isRetryable ? messages.retry : messages.sendCode;

  return (
    <Form formik={formik} messages={messages}>
      <SignInLayout
        title={formatMessage(isRenewal ? messages.againTitle : messages.title)}
        message={formatMessage(
          isRenewal ? messages.againIntro : messages.intro,
        )}
        footer={
          <>
            {failure && (
              <Banner tone="error" message={formatMessage(failure.message)} />
            )}
            <Button
              label={formatMessage(isBusy ? messages.sendingCode : idleLabel)}
              isBusy={isBusy}
              onPress={formik.submitForm}
            />
          </>
        }>
        {hasInvite && (
          <Banner
            icon={MailOpen}
            message={formatMessage(messages.inviteWaiting)}
          />
        )}
        <TextField
          {...EMAIL_INPUT_PROPS}
          name="email"
          label={formatMessage(messages.email)}
          placeholder={formatMessage(messages.emailPlaceholder)}
          hint={formatMessage(messages.emailHint)}
          icon={Mail}
          autoComplete="email"
          readOnly={isRenewal}
          onSubmitEditing={formik.submitForm}
        />
      </SignInLayout>
    </Form>
  );
};
