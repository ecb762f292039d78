import {useFormik} from 'formik';
import uniqBy from 'lodash/uniqBy';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {TextField} from '../../components/forms/TextField';
import {createDaySchema, proposeScheduledDay} from '../../domain/days';
import type {DayFields} from '../../domain/days';
import {MAIN_UNIT_NAME} from '../../domain/rows';
import {collapseWhitespace} from '../../domain/textSchemas';
import type {RouteParams} from '../../services/RouteParams';
import {saveDay} from '../../store/dayThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectCurrentPosition} from '../../store/logSelectors';
import {selectCanWrite, selectDayGroups} from '../../store/rowSelectors';
import {DeleteRowButton} from '../project-parts/DeleteRowButton';
import {EditorScreen} from '../project-parts/EditorScreen';
import {SuggestedTextField} from '../project-parts/SuggestedTextField';
import {useEditor} from '../project-parts/useEditor';
import {useProposedValues} from '../project-parts/useProposedValues';
import {useTakenKeys} from '../project-parts/useTakenKeys';
import {useTopBar} from '../shell/useTopBar';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {DateField} from './DateField';
import {formatDayName} from './formatDayName';
import {messages} from './messages';

type DayValues = Record<keyof DayFields, string>;

const toDayValues = ({date, dayNumber, unitName}: DayFields): DayValues => ({
  date,
  dayNumber: String(dayNumber),
  unitName,
});

export const DayEditor: FC<RouteParams['DayEditor']> = ({projectId, dayId}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const editor = useEditor(dayId);
  const days = useAppSelector(state => selectDayGroups(state, projectId));
  const canWrite = useAppSelector(state => selectCanWrite(state, projectId));
  const currentUnitName = useVisibleSelector(
    state =>
      selectCurrentPosition(state, projectId).day?.unitName ?? MAIN_UNIT_NAME,
  );
  const day = dayId === null ? undefined : days.byRowId[dayId];
  const schema = createDaySchema(
    useTakenKeys(projectId, 'days', days, editor.rowId),
  );
  const title = day ? formatDayName(day.row) : formatMessage(messages.newTitle);
  useTopBar({title});

  const proposeValues = (unitName: string): DayValues => ({
    ...toDayValues(
      proposeScheduledDay(days, Date.now(), collapseWhitespace(unitName)),
    ),
    unitName,
  });
  const formik = useFormik({
    initialValues: day ? toDayValues(day.row) : proposeValues(currentUnitName),
    validationSchema: schema,
    onSubmit: values =>
      editor.finishEditing(() =>
        dispatch(saveDay(projectId, editor.rowId, schema.cast(values))),
      ),
  });
  const {unitName} = formik.values;
  useProposedValues(formik, unitName, day ? null : proposeValues(unitName));

  const usedUnitNames = uniqBy(
    [MAIN_UNIT_NAME, ...days.live.map(({row}) => row.unitName)],
    name => name.toLowerCase(),
  );

  return (
    <EditorScreen
      editor={editor}
      formik={formik}
      errorMessages={messages}
      isReadOnly={!canWrite}>
      <TextField
        name="dayNumber"
        label={formatMessage(messages.dayNumber)}
        inputMode="numeric"
        selectTextOnFocus
        readOnly={!canWrite}
      />
      <DateField
        name="date"
        label={formatMessage(messages.date)}
        isDisabled={!canWrite}
      />
      <SuggestedTextField
        name="unitName"
        label={formatMessage(messages.unitName)}
        hint={formatMessage(messages.unitHint)}
        suggestions={
          usedUnitNames.length > 1
            ? usedUnitNames
            : [MAIN_UNIT_NAME, formatMessage(messages.secondUnit)]
        }
        isReadOnly={!canWrite}
      />
      {day && canWrite && (
        <DeleteRowButton
          editor={editor}
          table="days"
          group={day}
          label={formatMessage(messages.delete)}
          rowName={title}
        />
      )}
    </EditorScreen>
  );
};
