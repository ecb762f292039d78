import {useFormik} from 'formik';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {shallowEqual} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Form} from '../../components/forms/Form';
import {SegmentedField} from '../../components/forms/SegmentedField';
import {TextField} from '../../components/forms/TextField';
import {Sheet} from '../../components/Sheet';
import {getNextTakeNumber} from '../../domain/logPosition';
import type {Take} from '../../domain/rows';
import {formatSlateLabel} from '../../domain/slate';
import {findDisplacedTakes, getMissedClipNumber} from '../../domain/takeEdits';
import {missedClipSchema, parseMissedClip} from '../../domain/takeForm';
import type {MissedClipValues} from '../../domain/takeForm';
import {formatClip} from '../../domain/takeLabels';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {selectTakeLoadProgress} from '../../store/rowSelectors';
import {selectIsDownloading} from '../../store/syncStatus';
import {selectRollTakes, selectSetupTakes} from '../../store/takeSelectors';
import {editTakes, insertMissedClip} from '../../store/takeThunks';
import {slateFieldMessages} from '../log/slateFieldMessages';
import {useBusyAction} from '../shell/useBusyAction';
import {useNavigation} from '../shell/useNavigation';
import {useNotice} from '../shell/useNotice';
import {TakeLoadProgress} from '../sync-status/TakeLoadProgress';
import {describeRenumbering} from './describeRenumbering';
import {messages} from './messages';

interface MissedClipSheetProps {
  neighbor: Take;
  onClose: () => void;
}

export const MissedClipSheet: FC<MissedClipSheetProps> = ({
  neighbor,
  onClose,
}) => {
  const {projectId, rollId} = neighbor;
  const intl = useIntl();
  const {formatMessage} = intl;
  const {dispatch, getState} = useAppStore();
  const navigation = useNavigation();
  const {showUndo} = useNotice();
  const [isBusy, runAction] = useBusyAction();
  // `null` while some clips of the roll may be missing from this device.
  const rollTakes = useAppSelector(
    state =>
      selectTakeLoadProgress(state, projectId).isComplete &&
      !selectIsDownloading(state, projectId)
        ? selectRollTakes(state, projectId, rollId)
        : null,
    shallowEqual,
  );

  const insertClip = async (values: MissedClipValues): Promise<void> => {
    const {clipNumber, renumberedCount, undoEdits} = await dispatch(
      insertMissedClip(projectId, neighbor.id, parseMissedClip(values)),
    );
    onClose();
    showUndo(
      formatMessage(messages.inserted, {
        clip: formatClip(clipNumber),
        count: renumberedCount,
      }),
      () => dispatch(editTakes(projectId, undoEdits)),
    );
    await navigation.close();
  };
  const setupTakes = [neighbor, ...selectSetupTakes(getState(), neighbor)];
  const formik = useFormik<MissedClipValues>({
    initialValues: {
      position: 'after',
      kind: 'falseClip',
      takeNumber: String(
        getNextTakeNumber(setupTakes.flatMap(take => take.takeNumber ?? [])),
      ),
    },
    validationSchema: missedClipSchema,
    onSubmit: values => runAction(() => insertClip(values)),
  });

  const {position, kind} = formik.values;
  const clip = formatClip(neighbor.clipNumber);
  const clipNumber = getMissedClipNumber(neighbor, position, rollTakes ?? []);
  const slate = formatSlateLabel(neighbor);

  return (
    <Sheet
      title={formatMessage(messages.insertClip)}
      onClose={onClose}
      footer={
        <Button
          label={formatMessage(messages.insert, {clip: formatClip(clipNumber)})}
          isDisabled={!rollTakes}
          isBusy={isBusy}
          onPress={formik.submitForm}
        />
      }>
      <Form formik={formik} messages={slateFieldMessages}>
        <SegmentedField
          name="position"
          label={formatMessage(messages.position)}
          isSunken
          segments={[
            {value: 'before', label: formatMessage(messages.before, {clip})},
            {value: 'after', label: formatMessage(messages.after, {clip})},
          ]}
        />
        <SegmentedField
          name="kind"
          label={formatMessage(messages.kind)}
          isSunken
          segments={[
            {value: 'falseClip', label: formatMessage(messages.kindFalseClip)},
            {value: 'take', label: formatMessage(messages.kindTake, {slate})},
          ]}
        />
        {kind === 'take' && (
          <TextField
            name="takeNumber"
            label={formatMessage(messages.takeNumber)}
            keyboardType="number-pad"
            selectTextOnFocus
            isSunken
          />
        )}
      </Form>
      {rollTakes ? (
        <Banner
          message={describeRenumbering(
            intl,
            clipNumber,
            findDisplacedTakes(rollTakes, clipNumber),
          )}
        />
      ) : (
        <TakeLoadProgress projectId={projectId} />
      )}
    </Sheet>
  );
};
