import {FormikProvider} from 'formik';
import type {FormikContextType} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import type {Message} from '../../i18n/createMessages';
import {FormMessagesContext} from './FormMessagesContext';

interface FormProps<Values> {
  /** The result of `useFormik`. */
  formik: FormikContextType<Values>;
  /** Holds a message under each error key of the form's yup schema. */
  messages: Record<string, Message>;
  children: ReactNode;
}

export const Form = <Values,>({
  formik,
  messages,
  children,
}: FormProps<Values>): ReactElement => (
  <FormikProvider value={formik}>
    <FormMessagesContext value={messages}>{children}</FormMessagesContext>
  </FormikProvider>
);
