import type {FormikContextType} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {CameraBadge} from '../../components/CameraBadge';
import {Form} from '../../components/forms/Form';
import {Sheet} from '../../components/Sheet';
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
 * loses nothing; text whose error is already showing is abandoned.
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
  const wasRejected = formik.submitCount > 0 && !formik.isValid;
  return (
    <Sheet
      title={title}
      leading={<CameraBadge letter={cameraLetter} />}
      action={{label: formatMessage(messages.done), onPress: submit}}
      onClose={wasRejected ? onClose : submit}>
      <Form formik={formik} messages={messages}>
        {children}
      </Form>
    </Sheet>
  );
};
