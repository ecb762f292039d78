import {useFormik} from 'formik';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {TextField} from '../../components/forms/TextField';
import {getNameKey, normalizeName} from '../../domain/library';
import {createNameSchema} from '../../domain/librarySchemas';
import type {NamedRow} from '../../domain/rows';
import {useAppDispatch} from '../../store/hooks';
import {
  addLibraryRows,
  createLibraryRow,
  editLibraryRows,
} from '../../store/libraryThunks';
import {useAction} from '../shell/useAction';
import {EntryFormSheet} from './EntryFormSheet';
import {messages} from './messages';
import {useLibraryKeys} from './useLibraryKeys';

interface NameFormSheetProps {
  projectId: string;
  table: 'filters' | 'luts';
  /** `null` adds a row. */
  row: NamedRow | null;
  onClose: () => void;
}

export const NameFormSheet: FC<NameFormSheetProps> = ({
  projectId,
  table,
  row,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const takenKeys = useLibraryKeys(projectId, table, getNameKey, row?.id);

  const saveName = async (name: string): Promise<void> => {
    if (row) {
      const edit = {table, id: row.id, patch: {name}};
      await dispatch(editLibraryRows(projectId, [edit]));
    } else {
      const write = {table, row: createLibraryRow(projectId, {name})};
      await dispatch(addLibraryRows(projectId, [write]));
    }
    onClose();
  };
  const formik = useFormik({
    initialValues: {name: row?.name ?? ''},
    validationSchema: createNameSchema(takenKeys),
    onSubmit: ({name}) => runAction(() => saveName(normalizeName(name))),
  });

  return (
    <EntryFormSheet
      projectId={projectId}
      table={table}
      entry={row}
      formik={formik}
      onClose={onClose}>
      <TextField
        name="name"
        label={formatMessage(messages.name)}
        placeholder={formatMessage(messages[`${table}Placeholder`])}
        autoFocus={!row}
        enterKeyHint="done"
        onSubmitEditing={formik.submitForm}
        isSunken
      />
    </EntryFormSheet>
  );
};
