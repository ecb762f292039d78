import {useFormik} from 'formik';
import {useMemo} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {FieldRow} from '../../components/forms/FieldRow';
import {TextField} from '../../components/forms/TextField';
import {getChangedValues} from '../../domain/getChangedValues';
import {getLensKey, groupLensesBySet} from '../../domain/library';
import type {LensValues} from '../../domain/library';
import {createLensSchema, parseLensTexts} from '../../domain/librarySchemas';
import type {LensTexts} from '../../domain/librarySchemas';
import type {Lens} from '../../domain/rows';
import {formatFocalLength, formatFocalRange} from '../../domain/takeLabels';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {addLenses, editLibraryRows} from '../../store/libraryThunks';
import {selectLiveRows} from '../../store/rowSelectors';
import {useAction} from '../shell/useAction';
import {EntryFormSheet} from './EntryFormSheet';
import {messages} from './messages';
import {SuggestionChips} from './SuggestionChips';
import {useLibraryKeys} from './useLibraryKeys';

const MAX_SET_SUGGESTION_COUNT = 6;

interface LensFormSheetProps {
  projectId: string;
  /** The lens as it was when the sheet opened; `null` adds one. */
  lens: Lens | null;
  /** The caller closes the sheet. */
  onSaved: (lens: LensValues & {id: string}) => void;
  onClose: () => void;
}

export const LensFormSheet: FC<LensFormSheetProps> = ({
  projectId,
  lens,
  onSaved,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const lenses = useAppSelector(state =>
    selectLiveRows(state, projectId, 'lenses'),
  );
  const lensSets = useMemo(() => groupLensesBySet(lenses), [lenses]);
  const takenKeys = useLibraryKeys(projectId, 'lenses', getLensKey, lens?.id);

  const saveLens = async (values: LensValues): Promise<void> => {
    if (lens) {
      const patch = getChangedValues(values, lens);
      await dispatch(
        editLibraryRows(projectId, [{table: 'lenses', id: lens.id, patch}]),
      );
      onSaved({...values, id: lens.id});
    } else {
      const {ids} = await dispatch(addLenses(projectId, [values]));
      ids.forEach(id => onSaved({...values, id}));
    }
  };
  const formik = useFormik<LensTexts>({
    initialValues: {
      focal: lens ? formatFocalRange(lens) : '',
      serial: lens?.serial ?? '',
      setName: lens?.setName ?? '',
      make: lens?.make ?? '',
    },
    validationSchema: createLensSchema(takenKeys),
    onSubmit: async texts => {
      const values = parseLensTexts(texts);
      if (values) {
        await runAction(() => saveLens(values));
      }
    },
  });

  const chooseSet = (setName: string): void => {
    const make = lensSets.find(({name}) => name === setName)?.makes[0];
    formik.setValues({...formik.values, setName, make: make ?? ''});
  };
  const setQuery = formik.values.setName.trim().toLowerCase();
  const setNames = lensSets
    .map(({name}) => name)
    .filter(
      name =>
        lensSets.length <= MAX_SET_SUGGESTION_COUNT ||
        name.toLowerCase().includes(setQuery),
    )
    .slice(0, MAX_SET_SUGGESTION_COUNT);

  return (
    <EntryFormSheet
      projectId={projectId}
      table="lenses"
      entry={
        lens && {
          id: lens.id,
          name: `${formatFocalLength(lens)} ${lens.setName}`,
        }
      }
      formik={formik}
      onClose={onClose}>
      <FieldRow>
        <TextField
          name="focal"
          label={formatMessage(messages.focal)}
          placeholder={formatMessage(messages.focalPlaceholder)}
          keyboardType="numbers-and-punctuation"
          autoFocus={!lens}
          isSunken
        />
        <TextField
          name="serial"
          label={formatMessage(messages.serial)}
          placeholder={formatMessage(messages.serialPlaceholder)}
          autoCapitalize="characters"
          isSunken
        />
      </FieldRow>
      <TextField
        name="setName"
        label={formatMessage(messages.setName)}
        placeholder={formatMessage(messages.setNamePlaceholder)}
        autoCapitalize="words"
        isSunken
      />
      {!lens && (
        <SuggestionChips
          suggestions={setNames}
          selected={formik.values.setName}
          onSelect={chooseSet}
        />
      )}
      <TextField
        name="make"
        label={formatMessage(messages.make)}
        placeholder={formatMessage(messages.makePlaceholder)}
        autoCapitalize="words"
        isSunken
      />
    </EntryFormSheet>
  );
};
