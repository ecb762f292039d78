import {useFormikContext} from 'formik';
import {useContext} from 'react';
import {useIntl} from 'react-intl';
import {messages} from '../messages';
import {FormMessagesContext} from './FormMessagesContext';

export type ErrorValues = Record<string, string | number>;

/**
 * The formatted error of the field `name`, once it has been left or the form
 * submitted. The message can use `{value}` and the keys of `errorValues`.
 */
export const useFieldError = (
  name: string,
  errorValues?: ErrorValues,
): string | undefined => {
  const {formatMessage} = useIntl();
  const formMessages = useContext(FormMessagesContext);
  const {error, touched, value} =
    useFormikContext().getFieldMeta<unknown>(name);
  if (!touched || error === undefined) {
    return undefined;
  }
  return formatMessage(formMessages[error] ?? messages.invalidValue, {
    value: String(value).trim(),
    ...errorValues,
  });
};
