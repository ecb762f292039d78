import {useFormik} from 'formik';
import type {FormikContextType} from 'formik';
import isEmpty from 'lodash/isEmpty';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import type {Take, TakeSettings} from '../../domain/rows';
import {formatSlateLabel} from '../../domain/slate';
import {
  createTakeSchema,
  getTakePatch,
  toTakeFormValues,
} from '../../domain/takeForm';
import type {TakeFormValues} from '../../domain/takeForm';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectRollGroups} from '../../store/rowSelectors';
import {editTake, undoSetupEdit} from '../../store/takeThunks';
import {useEditor} from '../project-parts/useEditor';
import type {Editor} from '../project-parts/useEditor';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';

interface TakeFormModel {
  editor: Editor;
  formik: FormikContextType<TakeFormValues>;
  /** `take` with the unsaved settings, flags and notes. */
  editedTake: Take;
  hasChanges: boolean;
  changeSettings: (patch: Partial<TakeSettings>) => void;
  isAppliedToSetup: boolean;
  setIsAppliedToSetup: (isApplied: boolean) => void;
}

export const useTakeForm = (take: Take): TakeFormModel => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {showError, showUndo} = useNotice();
  const rolls = useAppSelector(state =>
    selectRollGroups(state, take.projectId),
  );
  const editor = useEditor(take.id);
  const [initialTake] = useState(take);
  const [settingsPatch, setSettingsPatch] = useState<Partial<TakeSettings>>({});
  const [isAppliedToSetup, setIsAppliedToSetup] = useState(false);
  const editedTake = {...take, ...settingsPatch};
  const getPatch = (values: TakeFormValues) =>
    getTakePatch({initialTake, values, currentTake: take, editedTake});

  const saveTake = async (values: TakeFormValues): Promise<void> => {
    const undoEdits = await dispatch(
      editTake(take.projectId, take.id, getPatch(values), {isAppliedToSetup}),
    );
    if (undoEdits.length > 1) {
      showUndo(
        formatMessage(messages.setupChanged, {
          count: undoEdits.length,
          slate: formatSlateLabel(take),
        }),
        () => dispatch(undoSetupEdit(take.projectId, take.id, undoEdits)),
      );
    }
  };
  const formik = useFormik({
    initialValues: toTakeFormValues(initialTake),
    validationSchema: createTakeSchema(editedTake),
    onSubmit: async values => {
      const {rollId} = getPatch(values);
      if (rollId && rolls.byRowId[rollId]?.row.status !== 'open') {
        showError(formatMessage(messages.rollClosed));
      } else {
        await editor.finishEditing(() => saveTake(values));
      }
    },
  });

  return {
    editor,
    formik,
    editedTake,
    hasChanges: !isEmpty(getPatch(formik.values)),
    changeSettings: patch =>
      setSettingsPatch(previousPatch => ({...previousPatch, ...patch})),
    isAppliedToSetup,
    setIsAppliedToSetup,
  };
};
