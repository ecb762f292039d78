import type {FormikContextType} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Form} from '../../components/forms/Form';
import {Screen} from '../../components/Screen';
import {spacing} from '../../helpers/metrics';
import type {Message} from '../../i18n/createMessages';
import {UnsavedChangesGuard} from '../shell/UnsavedChangesGuard';
import {messages} from './messages';
import {ReadOnlyBanner} from './ReadOnlyBanner';
import type {Editor} from './useEditor';

interface EditorScreenProps<Values> {
  editor: Editor;
  formik: FormikContextType<Values>;
  errorMessages: Record<string, Message>;
  isReadOnly: boolean;
  readOnlyMessage?: Message;
  saveMessage?: Message;
  children: ReactNode;
}

/** A form with Save in thumb reach, or a banner when it is read-only. */
export const EditorScreen = <Values,>({
  editor,
  formik,
  errorMessages,
  isReadOnly,
  readOnlyMessage,
  saveMessage = messages.save,
  children,
}: EditorScreenProps<Values>): ReactElement => {
  const {formatMessage} = useIntl();
  return (
    <Form formik={formik} messages={errorMessages}>
      <Screen
        footer={
          !isReadOnly && (
            <>
              {/* The invalid field may be scrolled out of view. */}
              {formik.submitCount > 0 && !formik.isValid && (
                <AppText variant="caption" color="danger" isCentered>
                  {formatMessage(messages.checkFields)}
                </AppText>
              )}
              <Button
                label={formatMessage(saveMessage)}
                isBusy={editor.isFinishing}
                onPress={formik.submitForm}
              />
            </>
          )
        }>
        {isReadOnly && <ReadOnlyBanner message={readOnlyMessage} />}
        <View style={styles.fields}>{children}</View>
      </Screen>
      <UnsavedChangesGuard hasChanges={formik.dirty && !editor.isFinishing} />
    </Form>
  );
};

const styles = StyleSheet.create({fields: {gap: spacing.lg}});
