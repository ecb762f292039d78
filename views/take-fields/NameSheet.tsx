import {useFormik} from 'formik';
import type {FC, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {CameraBadge} from '../../components/CameraBadge';
import {Form} from '../../components/forms/Form';
import {TextField} from '../../components/forms/TextField';
import {OptionTile} from '../../components/OptionTile';
import {Sheet} from '../../components/Sheet';
import {TileGrid} from '../../components/TileGrid';
import {getNameKey, normalizeName, sortByName} from '../../domain/library';
import {createNameSchema} from '../../domain/librarySchemas';
import {isLiveRow} from '../../domain/rows';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {addLibraryRows, createLibraryRow} from '../../store/libraryThunks';
import {selectRowsById} from '../../store/rowSelectors';
import {messages as libraryMessages} from '../library/messages';
import {useAction} from '../shell/useAction';
import type {FieldSheetProps} from './FieldSheetProps';
import {messages} from './messages';
import {NameSuggestions} from './NameSuggestions';

/** Typing a name that exists selects it, so no name counts as taken. */
const validationSchema = createNameSchema(new Set());

interface NameSheetProps extends FieldSheetProps {
  table: 'filters' | 'luts';
  selectedIds: string[];
  footer?: ReactNode;
  onSelect: (id: string) => void;
  onDeselect: (id: string) => void;
  onClear: () => void;
}

/** The filters or LUTs of the library, with a field that finds or adds one. */
export const NameSheet: FC<NameSheetProps> = ({
  projectId,
  cameraLetter,
  takeLabel,
  table,
  selectedIds,
  footer,
  onSelect,
  onDeselect,
  onClear,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const rowsById = useAppSelector(state =>
    selectRowsById(state, projectId, table),
  );

  const addName = (name: string): Promise<boolean> =>
    runAction(async () => {
      const row = createLibraryRow(projectId, {name: normalizeName(name)});
      const {ids} = await dispatch(addLibraryRows(projectId, [{table, row}]));
      ids.forEach(id => onSelect(id));
    });
  const formik = useFormik({
    initialValues: {name: ''},
    validationSchema,
    onSubmit: async ({name}, {resetForm}) => {
      if (await addName(name)) {
        resetForm();
      }
    },
  });

  // A deleted row stays listed while it is selected, so it can be taken off.
  const rows = sortByName(
    Object.values(rowsById).filter(
      row => isLiveRow(row) || selectedIds.includes(row.id),
    ),
  );
  const query = getNameKey({name: normalizeName(formik.values.name)});
  const matchingRows = rows.filter(row => getNameKey(row).includes(query));
  // While a name is typed, the header adds it, so Done cannot drop it.
  const action =
    query === ''
      ? {label: formatMessage(messages.done), onPress: onClose}
      : {label: formatMessage(messages.add), onPress: formik.submitForm};

  return (
    <Sheet
      title={formatMessage(messages[`${table}Title`], {takeLabel})}
      leading={<CameraBadge letter={cameraLetter} />}
      action={action}
      footer={footer}
      onClose={onClose}>
      <Form formik={formik} messages={libraryMessages}>
        <TextField
          name="name"
          label={formatMessage(messages[`${table}Input`])}
          placeholder={formatMessage(messages[`${table}Input`])}
          isLabelHidden
          isSunken
          enterKeyHint="done"
          onSubmitEditing={action.onPress}
        />
      </Form>
      {matchingRows.length > 0 && (
        <TileGrid columnCount={table === 'filters' ? 3 : 2}>
          {matchingRows.map(({id, name}) => (
            <OptionTile
              key={id}
              role={table === 'filters' ? 'checkbox' : 'radio'}
              label={name}
              isSelected={selectedIds.includes(id)}
              onPress={() => {
                formik.resetForm();
                if (selectedIds.includes(id)) {
                  onDeselect(id);
                } else {
                  onSelect(id);
                }
              }}
            />
          ))}
        </TileGrid>
      )}
      {query === '' && (
        <NameSuggestions table={table} rows={rows} onAdd={addName} />
      )}
      <Button
        label={formatMessage(messages[`${table}Clear`])}
        variant="secondary"
        size="compact"
        onPress={onClear}
      />
    </Sheet>
  );
};
