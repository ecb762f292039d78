import {useFormik} from 'formik';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Link from 'lucide-react-native/icons/link';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Form} from '../../components/forms/Form';
import {TextField} from '../../components/forms/TextField';
import {Hero} from '../../components/Hero';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {inviteLinkSchema} from '../../domain/inviteLink';
import {useAppDispatch, useServices} from '../../store/hooks';
import {receiveInviteLink} from '../../store/inviteThunks';
import {useAction} from '../shell/useAction';
import {messages} from './messages';

export const InviteLinkForm: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {clipboard} = useServices();
  const runAction = useAction();
  const formik = useFormik({
    initialValues: {link: ''},
    validationSchema: inviteLinkSchema,
    onSubmit: ({link}) => dispatch(receiveInviteLink(link)),
  });

  const pasteLink = async (): Promise<void> => {
    await formik.setFieldValue('link', await clipboard.readText());
    await formik.submitForm();
  };

  return (
    <Form formik={formik} messages={messages}>
      <Screen
        footer={
          <Button
            label={formatMessage(messages.join)}
            onPress={formik.submitForm}
          />
        }>
        <Hero
          title={formatMessage(messages.title)}
          message={formatMessage(messages.intro)}
        />
        <TextField
          name="link"
          label={formatMessage(messages.link)}
          placeholder={formatMessage(messages.linkPlaceholder)}
          icon={Link}
          inputMode="url"
          autoCapitalize="none"
          enterKeyHint="go"
          onSubmitEditing={formik.submitForm}
          trailing={
            <IconButton
              icon={ClipboardPaste}
              color="accent"
              accessibilityLabel={formatMessage(messages.paste)}
              onPress={() =>
                runAction(pasteLink, {failureMessage: messages.linkRequired})
              }
            />
          }
        />
      </Screen>
    </Form>
  );
};
