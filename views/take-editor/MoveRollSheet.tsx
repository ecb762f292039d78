import {useFormikContext} from 'formik';
import maxBy from 'lodash/maxBy';
import pick from 'lodash/pick';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {CameraBadge} from '../../components/CameraBadge';
import {OptionSheet} from '../../components/OptionSheet';
import type {Take} from '../../domain/rows';
import type {TakeFormValues} from '../../domain/takeForm';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {selectRollGroups} from '../../store/rowSelectors';
import {loadProjectTakes} from '../../store/rowThunks';
import {selectCameraLetter, selectRollTakes} from '../../store/takeSelectors';
import {useBusyAction} from '../shell/useBusyAction';
import {TakeLoadProgress} from '../sync-status/TakeLoadProgress';
import {messages} from './messages';

interface MoveRollSheetProps {
  take: Take;
  onClose: () => void;
}

/** A take follows its roll to that roll's camera and next clip number. */
export const MoveRollSheet: FC<MoveRollSheetProps> = ({take, onClose}) => {
  const {projectId} = take;
  const {formatMessage} = useIntl();
  const {dispatch, getState} = useAppStore();
  const [isBusy, runAction] = useBusyAction();
  const {values, initialValues, setValues} = useFormikContext<TakeFormValues>();
  const rolls = useAppSelector(state => selectRollGroups(state, projectId));
  const initialRoll = rolls.byRowId[initialValues.rollId];
  const selectedId = rolls.byRowId[values.rollId]?.row.id ?? values.rollId;

  const moveToRoll = async (rollId: string): Promise<void> => {
    const roll = rolls.byRowId[rollId];
    if (!roll || roll === initialRoll) {
      const placement = pick(initialValues, 'rollId', 'cameraId', 'clipNumber');
      await setValues({...values, ...placement});
    } else {
      await dispatch(loadProjectTakes(projectId));
      const lastTake = maxBy(
        selectRollTakes(getState(), projectId, rollId),
        'clipNumber',
      );
      await setValues({
        ...values,
        rollId,
        cameraId: roll.row.cameraId,
        clipNumber: String((lastTake?.clipNumber ?? 0) + 1),
      });
    }
    onClose();
  };

  const options = rolls.live
    .filter(roll => roll.row.status === 'open' || roll === initialRoll)
    .map(({row}) => ({
      value: row.id,
      label: row.code,
      detail:
        row.status === 'open'
          ? undefined
          : formatMessage(messages.currentClosedRoll),
      leading: <CameraBadge letter={selectCameraLetter(getState(), row)} />,
    }));

  return (
    <OptionSheet
      title={formatMessage(messages.moveToRoll)}
      options={options}
      selected={selectedId}
      footer={isBusy && <TakeLoadProgress projectId={projectId} />}
      onSelect={rollId =>
        rollId === selectedId ? onClose() : runAction(() => moveToRoll(rollId))
      }
      onClose={onClose}
    />
  );
};
