import {useFormik} from 'formik';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FieldRow} from '../../components/forms/FieldRow';
import {Form} from '../../components/forms/Form';
import {TextField} from '../../components/forms/TextField';
import {Screen} from '../../components/Screen';
import {getLensKey} from '../../domain/library';
import {
  createLensSetSchema,
  parseLensSetTexts,
} from '../../domain/librarySchemas';
import type {LensSetTexts} from '../../domain/librarySchemas';
import type {RouteParams} from '../../services/RouteParams';
import {useEditor} from '../project-parts/useEditor';
import {UnsavedChangesGuard} from '../shell/UnsavedChangesGuard';
import {BLANK_LENS, LensSetRows} from './LensSetRows';
import {messages} from './messages';
import {useAddLenses} from './useAddLenses';
import {useLibraryKeys} from './useLibraryKeys';
import {WritePermissionGate} from './WritePermissionGate';

export const LensSetEditor: FC<RouteParams['LensSetEditor']> = ({
  projectId,
}) => {
  const {formatMessage} = useIntl();
  const editor = useEditor(null);
  const addLenses = useAddLenses(projectId);
  const takenKeys = useLibraryKeys(projectId, 'lenses', getLensKey);
  const formik = useFormik<LensSetTexts>({
    initialValues: {setName: '', make: '', lenses: [BLANK_LENS]},
    validationSchema: createLensSetSchema(takenKeys),
    onSubmit: texts =>
      editor.finishEditing(() => addLenses(parseLensSetTexts(texts))),
  });
  const count = parseLensSetTexts(formik.values).length;

  return (
    <Form formik={formik} messages={messages}>
      <WritePermissionGate projectId={projectId}>
        <Screen
          footer={
            <>
              {formik.submitCount > 0 && !formik.isValid && (
                <Banner
                  tone="error"
                  message={formatMessage(messages.fixFields)}
                />
              )}
              <Button
                label={formatMessage(messages.saveLenses, {count})}
                isBusy={editor.isFinishing}
                onPress={formik.submitForm}
              />
            </>
          }>
          <FieldRow>
            <TextField
              name="setName"
              label={formatMessage(messages.setName)}
              placeholder={formatMessage(messages.setNamePlaceholder)}
              autoCapitalize="words"
            />
            <TextField
              name="make"
              label={formatMessage(messages.make)}
              placeholder={formatMessage(messages.makePlaceholder)}
              autoCapitalize="words"
            />
          </FieldRow>
          <LensSetRows />
        </Screen>
      </WritePermissionGate>
      <UnsavedChangesGuard hasChanges={formik.dirty && !editor.isFinishing} />
    </Form>
  );
};
