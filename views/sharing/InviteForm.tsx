import {useFormik} from 'formik';
import Mail from 'lucide-react-native/icons/mail';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EMAIL_INPUT_PROPS} from '../../components/forms/emailInputProps';
import {Form} from '../../components/forms/Form';
import {SegmentedField} from '../../components/forms/SegmentedField';
import {TextField} from '../../components/forms/TextField';
import {inviteSchema} from '../../domain/inviteSchema';
import {PERMISSIONS} from '../../domain/roles';
import type {Permission} from '../../domain/roles';
import {useAppDispatch} from '../../store/hooks';
import {sendInvite} from '../../store/sharingThunks';
import {useSubscriptionGate} from '../paywall/useSubscriptionGate';
import {UnsavedChangesGuard} from '../shell/UnsavedChangesGuard';
import {useInlineAction} from '../shell/useInlineAction';
import {useNotice} from '../shell/useNotice';
import {messages, reasonMessages} from './messages';

interface InviteValues {
  email: string;
  permission: Permission;
}

interface InviteFormProps {
  projectId: string;
}

export const InviteForm: FC<InviteFormProps> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {showSuccess} = useNotice();
  const runGated = useSubscriptionGate();
  const {isBusy, failure, runAction} = useInlineAction(
    reasonMessages,
    messages.inviteFailed,
  );
  const formik = useFormik<InviteValues>({
    initialValues: {email: '', permission: 'read'},
    validationSchema: inviteSchema,
    onSubmit: (values, {resetForm}) => {
      const {email, permission} = inviteSchema.cast(values);
      Keyboard.dismiss();
      return runGated(() =>
        runAction(async () => {
          await dispatch(sendInvite(projectId, email, permission));
          resetForm({values: {email: '', permission}});
          showSuccess(formatMessage(messages.invited, {email}));
        }),
      );
    },
  });

  const isSending = isBusy || formik.isSubmitting;

  return (
    <Form formik={formik} messages={messages}>
      <Card>
        <AppText role="heading" variant="heading">
          {formatMessage(messages.inviteTitle)}
        </AppText>
        <TextField
          {...EMAIL_INPUT_PROPS}
          name="email"
          label={formatMessage(messages.email)}
          placeholder={formatMessage(messages.email)}
          icon={Mail}
          isLabelHidden
          isSunken
          readOnly={isSending}
          onSubmitEditing={formik.submitForm}
        />
        <SegmentedField
          name="permission"
          label={formatMessage(messages.permission)}
          hint={formatMessage(messages[`${formik.values.permission}Hint`])}
          segments={PERMISSIONS.map(value => ({
            value,
            label: formatMessage(messages[value]),
          }))}
          isLabelHidden
          isSunken
        />
        {failure && (
          <Banner tone="error" message={formatMessage(failure.message)} />
        )}
        <Button
          label={formatMessage(messages.invite)}
          isBusy={isSending}
          onPress={formik.submitForm}
        />
      </Card>
      <UnsavedChangesGuard
        hasChanges={!isSending && formik.values.email.trim() !== ''}
      />
    </Form>
  );
};
