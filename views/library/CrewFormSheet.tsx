import {useFormik} from 'formik';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {TextField} from '../../components/forms/TextField';
import {getChangedValues} from '../../domain/getChangedValues';
import {getCrewKey} from '../../domain/library';
import type {LibraryValues} from '../../domain/library';
import {createCrewSchema, parseCrewTexts} from '../../domain/librarySchemas';
import type {CrewMember} from '../../domain/rows';
import {useAppDispatch} from '../../store/hooks';
import {
  addLibraryRows,
  createLibraryRow,
  editLibraryRows,
} from '../../store/libraryThunks';
import {useAction} from '../shell/useAction';
import {EntryFormSheet} from './EntryFormSheet';
import {messages} from './messages';
import {SuggestionChips} from './SuggestionChips';
import {useLibraryKeys} from './useLibraryKeys';

const ROLE_MESSAGES = [
  messages.roleDirector,
  messages.roleDp,
  messages.roleOperator,
  messages.roleFirstAc,
  messages.roleSecondAc,
  messages.roleDit,
  messages.roleLoader,
  messages.roleVfx,
];

interface CrewFormSheetProps {
  projectId: string;
  /** The member as they were when the sheet opened; `null` adds one. */
  member: CrewMember | null;
  onClose: () => void;
}

export const CrewFormSheet: FC<CrewFormSheetProps> = ({
  projectId,
  member,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const takenKeys = useLibraryKeys(projectId, 'crew', getCrewKey, member?.id);

  const saveMember = async (values: LibraryValues<'crew'>): Promise<void> => {
    if (member) {
      const patch = getChangedValues(values, member);
      await dispatch(
        editLibraryRows(projectId, [{table: 'crew', id: member.id, patch}]),
      );
    } else {
      const row = createLibraryRow(projectId, values);
      await dispatch(addLibraryRows(projectId, [{table: 'crew', row}]));
    }
    onClose();
  };
  const formik = useFormik({
    initialValues: {name: member?.name ?? '', role: member?.role ?? ''},
    validationSchema: createCrewSchema(takenKeys),
    onSubmit: texts => runAction(() => saveMember(parseCrewTexts(texts))),
  });

  return (
    <EntryFormSheet
      projectId={projectId}
      table="crew"
      entry={member}
      formik={formik}
      onClose={onClose}>
      <TextField
        name="name"
        label={formatMessage(messages.name)}
        autoCapitalize="words"
        autoFocus={!member}
        isSunken
      />
      <TextField
        name="role"
        label={formatMessage(messages.role)}
        autoCapitalize="words"
        isSunken
      />
      <SuggestionChips
        suggestions={ROLE_MESSAGES.map(message => formatMessage(message))}
        selected={formik.values.role}
        onSelect={role => formik.setFieldValue('role', role)}
      />
    </EntryFormSheet>
  );
};
