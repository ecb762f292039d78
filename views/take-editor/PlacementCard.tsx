import {useFormikContext} from 'formik';
import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {CameraBadge} from '../../components/CameraBadge';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import type {Take} from '../../domain/rows';
import type {TakeFormValues} from '../../domain/takeForm';
import {useAppSelector} from '../../store/hooks';
import {selectDayGroups, selectRollGroups} from '../../store/rowSelectors';
import {selectCameraLetter} from '../../store/takeSelectors';
import {formatDayName} from '../days/formatDayName';
import {messages} from './messages';
import {MissedClipSheet} from './MissedClipSheet';
import {MoveDaySheet} from './MoveDaySheet';
import {MoveRollSheet} from './MoveRollSheet';

interface PlacementCardProps {
  take: Take;
  hasChanges: boolean;
  isReadOnly: boolean;
}

/** The day and roll that the take is filed under, and its position on the roll. */
export const PlacementCard: FC<PlacementCardProps> = ({
  take,
  hasChanges,
  isReadOnly,
}) => {
  const {projectId} = take;
  const {formatMessage} = useIntl();
  const {dayId, rollId, cameraId} = useFormikContext<TakeFormValues>().values;
  const day = useAppSelector(
    state => selectDayGroups(state, projectId).byRowId[dayId]?.row,
  );
  const roll = useAppSelector(
    state => selectRollGroups(state, projectId).byRowId[rollId]?.row,
  );
  const letter = useAppSelector(state =>
    selectCameraLetter(state, {projectId, cameraId}),
  );
  const [openSheet, setOpenSheet] = useState<'day' | 'roll' | 'clip' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);

  const isRollOpen = roll?.status === 'open';
  const notSynced = formatMessage(messages.notSynced);
  const rollLabel =
    roll &&
    (isRollOpen
      ? roll.code
      : formatMessage(messages.closedRoll, {code: roll.code}));
  const insertDetail = isRollOpen
    ? messages[hasChanges ? 'insertNeedsSave' : 'insertClipDetail']
    : messages.insertNeedsOpenRoll;

  return (
    <>
      <ListCard>
        <ListRow
          icon={Calendar}
          title={formatMessage(messages.day)}
          value={day ? formatDayName(day) : notSynced}
          onPress={isReadOnly ? undefined : () => setOpenSheet('day')}
        />
        <ListRow
          leading={<CameraBadge letter={letter} size={20} />}
          title={formatMessage(messages.roll)}
          value={rollLabel ?? notSynced}
          onPress={isReadOnly ? undefined : () => setOpenSheet('roll')}
        />
        {!isReadOnly && (
          <ListRow
            icon={BetweenHorizontalStart}
            title={formatMessage(messages.insertClip)}
            subtitle={formatMessage(insertDetail)}
            onPress={
              isRollOpen && !hasChanges ? () => setOpenSheet('clip') : undefined
            }
            titleColor={isRollOpen && !hasChanges ? undefined : 'textSecondary'}
          />
        )}
      </ListCard>
      {openSheet === 'day' && <MoveDaySheet take={take} onClose={closeSheet} />}
      {openSheet === 'roll' && (
        <MoveRollSheet take={take} onClose={closeSheet} />
      )}
      {openSheet === 'clip' && (
        <MissedClipSheet neighbor={take} onClose={closeSheet} />
      )}
    </>
  );
};
