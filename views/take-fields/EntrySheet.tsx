import type {FormikContextType} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {CameraBadge} from '../../components/CameraBadge';
import {Form} from '../../components/forms/Form';
import {GuardedSheet} from '../shell/GuardedSheet';
import {messages} from './messages';

interface EntrySheetProps<Values> {
  formik: FormikContextType<Values>;
  title: string;
  cameraLetter: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A sheet for typing a field. Dismissing it saves, as Done does, so a stray tap
 * loses nothing; after a save has failed, dismissing it offers to discard.
 */
export const EntrySheet = <Values,>({
  formik,
  title,
  cameraLetter,
  onClose,
  children,
}: EntrySheetProps<Values>): ReactElement => {
  const {formatMessage} = useIntl();
  const submit = formik.dirty ? formik.submitForm : onClose;
  const hasFailed = formik.dirty && formik.submitCount > 0;
  return (
    <GuardedSheet
      title={title}
      leading={<CameraBadge letter={cameraLetter} />}
      action={{label: formatMessage(messages.done), onPress: submit}}
      shouldConfirmClose={hasFailed}
      onDiscard={onClose}
      onClose={submit}>
      <Form formik={formik} messages={messages}>
        {children}
      </Form>
    </GuardedSheet>
  );
};
