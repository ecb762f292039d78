import type {FormikContextType} from 'formik';
import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {FieldRow} from '../../components/forms/FieldRow';
import {Form} from '../../components/forms/Form';
import {Sheet} from '../../components/Sheet';
import type {LibraryTable} from '../../domain/library';
import {DiscardSheet} from '../shell/DiscardSheet';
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
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming) {
    return (
      <DiscardSheet
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <Sheet
      title={formatMessage(messages[`${table}${entry ? 'Edit' : 'Add'}`])}
      onClose={() => (formik.dirty ? setIsConfirming(true) : onClose())}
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
    </Sheet>
  );
};
