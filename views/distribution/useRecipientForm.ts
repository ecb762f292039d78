import {useFormik} from 'formik';
import type {FormikContextType, FormikHelpers} from 'formik';
import difference from 'lodash/difference';
import {useIntl} from 'react-intl';
import {parseEmailAddresses} from '../../domain/emailAddresses';
import {createRecipientInputSchema} from '../../domain/recipients';
import {selectRecipientAddresses} from '../../store/distribution';
import {addRecipients} from '../../store/distributionThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useAction} from '../shell/useAction';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';

export interface RecipientValues {
  text: string;
}

/** Adds the valid addresses and leaves the other entries in the field. */
export const useRecipientForm = (
  projectId: string,
): FormikContextType<RecipientValues> => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const {showSuccess} = useNotice();
  const listedAddresses = useAppSelector(state =>
    selectRecipientAddresses(state, projectId),
  );

  const addAddresses = async (
    {text}: RecipientValues,
    {resetForm, setValues}: FormikHelpers<RecipientValues>,
  ): Promise<void> => {
    const {addresses, invalidEntries} = parseEmailAddresses(text);
    await dispatch(addRecipients(projectId, addresses));
    const addedCount = difference(addresses, listedAddresses).length;
    const repeatCount = addresses.length - addedCount;
    showSuccess(formatMessage(messages.added, {addedCount, repeatCount}));
    if (invalidEntries.length > 0) {
      await setValues({text: invalidEntries.join('\n')});
    } else {
      resetForm();
    }
  };

  return useFormik<RecipientValues>({
    initialValues: {text: ''},
    validationSchema: createRecipientInputSchema(listedAddresses),
    onSubmit: (values, helpers) =>
      runAction(() => addAddresses(values, helpers)),
  });
};
