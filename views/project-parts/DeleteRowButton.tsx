import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Field} from '../../components/forms/Field';
import type {RowGroup} from '../../domain/rowGroups';
import type {RowByTable} from '../../domain/rows';
import {useAppDispatch} from '../../store/hooks';
import {countGroupTakes} from '../../store/projectTakeCounts';
import type {TakeParentTable} from '../../store/projectTakeCounts';
import {deleteGroup} from '../../store/rowGroupThunks';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';
import type {Editor} from './useEditor';
import {useTakeCounter} from './useTakeCounter';

interface DeleteRowButtonProps<Table extends TakeParentTable> {
  editor: Editor;
  table: Table;
  group: RowGroup<RowByTable[Table]>;
  label: string;
  /** Such as `Roll A001`. */
  rowName: string;
}

/** Deletes a camera, roll or day with Undo, and says how many takes it has. */
export const DeleteRowButton = <Table extends TakeParentTable>({
  editor,
  table,
  group,
  label,
  rowName,
}: DeleteRowButtonProps<Table>): ReactElement => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {showUndo} = useNotice();
  const {projectId} = group.row;
  const takeCount = useTakeCounter(projectId, table)(group.ids);

  const deleteRow = async (): Promise<void> => {
    const count = await dispatch(countGroupTakes(projectId, table, group.ids));
    const undo = await dispatch(deleteGroup(table, group));
    showUndo(formatMessage(messages.rowDeleted, {name: rowName, count}), undo);
  };

  return (
    <Field
      hint={
        takeCount
          ? formatMessage(messages.takesKept, {count: takeCount})
          : undefined
      }>
      <Button
        label={label}
        icon={Trash}
        variant="dangerQuiet"
        isDisabled={editor.isFinishing}
        onPress={() => editor.finishEditing(deleteRow)}
      />
    </Field>
  );
};
