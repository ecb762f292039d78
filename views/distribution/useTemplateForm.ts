import {useFormik} from 'formik';
import type {FormikContextType, FormikHelpers} from 'formik';
import {useIntl} from 'react-intl';
import {mailTemplateSchema} from '../../domain/mailTemplate';
import type {MailTemplate} from '../../domain/mailTemplate';
import {selectMailTemplate} from '../../store/distribution';
import {saveMailTemplate} from '../../store/distributionThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useAction} from '../shell/useAction';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';

export const useTemplateForm = (
  projectId: string,
  isReadOnly: boolean,
): FormikContextType<MailTemplate> => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const {showSuccess} = useNotice();
  const template = useAppSelector(state =>
    selectMailTemplate(state, projectId),
  );

  const saveTemplate = async (
    values: MailTemplate,
    {resetForm}: FormikHelpers<MailTemplate>,
  ): Promise<void> => {
    const savedValues = mailTemplateSchema.cast(values);
    await dispatch(saveMailTemplate(projectId, savedValues));
    resetForm({values: savedValues});
    showSuccess(formatMessage(messages.templateSaved));
  };

  return useFormik({
    initialValues: template,
    // A pulled edit shows at once, but never replaces what the owner is typing.
    enableReinitialize: isReadOnly,
    validationSchema: mailTemplateSchema,
    onSubmit: (values, helpers) =>
      runAction(() => saveTemplate(values, helpers)),
  });
};
