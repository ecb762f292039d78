import {useFormik} from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Form} from '../../components/forms/Form';
import {TextField} from '../../components/forms/TextField';
import {OptionTile} from '../../components/OptionTile';
import {Section} from '../../components/Section';
import {TileGrid} from '../../components/TileGrid';
import {getNameKey, normalizeName, sortByName} from '../../domain/library';
import {createNameSchema} from '../../domain/librarySchemas';
import {isLiveRow} from '../../domain/rows';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {addLibraryRows, createLibraryRow} from '../../store/libraryThunks';
import {selectRowsById} from '../../store/rowSelectors';
import {messages as libraryMessages} from '../library/messages';
import {useBusyAction} from '../shell/useBusyAction';
import {messages} from './messages';
import {NAME_PRESETS} from './presets';

/** Typing a name that exists selects it, so no name counts as taken. */
const validationSchema = createNameSchema(new Set());

/** Equal for `ND .6`, `ND 0.6` and `nd6`, so none is suggested beside another. */
const getSpellingKey = (name: string): string =>
  name.toLowerCase().replace(/0?\.|\s/g, '');

interface NameOptionsProps {
  projectId: string;
  table: 'filters' | 'luts';
  selectedIds: string[];
  onSelect: (id: string) => void;
  onDeselect: (id: string) => void;
}

/** The filters or LUTs of the library, with a field that finds or adds one. */
export const NameOptions: FC<NameOptionsProps> = ({
  projectId,
  table,
  selectedIds,
  onSelect,
  onDeselect,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const [isBusy, runAction] = useBusyAction();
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
  const suggestions = NAME_PRESETS[table].filter(
    name =>
      getNameKey({name}).includes(query) &&
      rows.every(row => getSpellingKey(row.name) !== getSpellingKey(name)),
  );

  return (
    <Form formik={formik} messages={libraryMessages}>
      <TextField
        name="name"
        label={formatMessage(messages[`${table}Input`])}
        placeholder={formatMessage(messages[`${table}Input`])}
        isLabelHidden
        isSunken
        enterKeyHint="done"
        onSubmitEditing={() => query !== '' && formik.submitForm()}
        trailing={
          query !== '' && (
            <Button
              label={formatMessage(messages.add)}
              variant="text"
              size="compact"
              isBusy={isBusy}
              onPress={formik.submitForm}
            />
          )
        }
      />
      {matchingRows.length > 0 && (
        <TileGrid columnCount={table === 'filters' ? 3 : 2}>
          {matchingRows.map(({id, name}) => (
            <OptionTile
              key={id}
              role={table === 'filters' ? 'checkbox' : 'radio'}
              label={name}
              isSelected={selectedIds.includes(id)}
              onPress={() =>
                selectedIds.includes(id) ? onDeselect(id) : onSelect(id)
              }
            />
          ))}
        </TileGrid>
      )}
      {suggestions.length > 0 && (
        <Section title={formatMessage(messages.suggestions)}>
          <ChipGroup>
            {suggestions.map(name => (
              <Chip
                key={name}
                label={name}
                accessibilityLabel={formatMessage(messages.addName, {name})}
                icon={Plus}
                isRaised
                onPress={() => addName(name)}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
    </Form>
  );
};
