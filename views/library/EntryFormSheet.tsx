import type {FormikContextType} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {FieldRow} from '../../components/forms/FieldRow';
import {Form} from '../../components/forms/Form';
import type {LibraryTable} from '../../domain/library';
import {GuardedSheet} from '../shell/GuardedSheet';
import {DeleteEntryButton} from './DeleteEntryButton';
import {EntryUsage} from './EntryUsage';
import {messages} from './messages';

interface EntryFormSheetProps<Values> {
  projectId: string;
  table: LibraryTable;
  /** The row being edited; `null` for a new one. */
  entry: {id: string; name: string} | null;
  formik: FormikContextType<Values>;
  onClose: () => void;
  children: ReactNode;
}

/** The sheet around a library form. It asks before discarding typed text. */
export const EntryFormSheet = <Values,>({
  projectId,
  table,
  entry,
  formik,
  onClose,
  children,
}: EntryFormSheetProps<Values>): ReactElement => {
  const {formatMessage} = useIntl();
  return (
    <GuardedSheet
      title={formatMessage(messages[`${table}${entry ? 'Edit' : 'Add'}`])}
      shouldConfirmClose={formik.dirty}
      onDiscard={onClose}
      onClose={onClose}
      footer={
        <FieldRow>
          {entry && (
            <DeleteEntryButton
              projectId={projectId}
              rowKey={{table, id: entry.id}}
              name={entry.name}
              onDeleted={onClose}
            />
          )}
          <Button
            label={formatMessage(messages.save)}
            isBusy={formik.isSubmitting}
            onPress={formik.submitForm}
          />
        </FieldRow>
      }>
      <Form formik={formik} messages={messages}>
        {children}
      </Form>
      {entry && (
        <EntryUsage projectId={projectId} rowKey={{table, id: entry.id}} />
      )}
    </GuardedSheet>
  );
};
