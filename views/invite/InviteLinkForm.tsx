import {useFormik} from 'formik';
import Link from 'lucide-react-native/icons/link';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Form} from '../../components/forms/Form';
import {TextField} from '../../components/forms/TextField';
import {Hero} from '../../components/Hero';
import {Screen} from '../../components/Screen';
import {inviteLinkSchema} from '../../domain/inviteLink';
import {useAppDispatch} from '../../store/hooks';
import {receiveInviteLink} from '../../store/inviteThunks';
import {PasteButton} from '../shell/PasteButton';
import {messages} from './messages';

export const InviteLinkForm: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const formik = useFormik({
    initialValues: {link: ''},
    validationSchema: inviteLinkSchema,
    onSubmit: ({link}) => dispatch(receiveInviteLink(link)),
  });

  const pasteLink = async (text: string): Promise<void> => {
    await formik.setFieldValue('link', text);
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
            <PasteButton
              accessibilityLabel={formatMessage(messages.paste)}
              failureMessage={messages.linkRequired}
              onPaste={pasteLink}
            />
          }
        />
      </Screen>
    </Form>
  );
};
