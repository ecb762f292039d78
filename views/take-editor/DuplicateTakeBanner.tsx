import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import type {Take} from '../../domain/rows';
import {formatClip} from '../../domain/takeLabels';
import {useAppSelector} from '../../store/hooks';
import {selectProjectTables} from '../../store/rowSelectors';
import {selectDuplicateTake} from '../../store/takeSelectors';
import {formatDayName} from '../days/formatDayName';
import {messages} from './messages';

interface DuplicateTakeBannerProps {
  take: Take;
  takeLabel: string;
}

/** Says where the camera has another take of the same slate and number, if it has one. */
export const DuplicateTakeBanner: FC<DuplicateTakeBannerProps> = ({
  take,
  takeLabel,
}) => {
  const {formatMessage} = useIntl();
  const duplicate = useAppSelector(state => selectDuplicateTake(state, take));
  const {days, rolls} = useAppSelector(state =>
    selectProjectTables(state, take.projectId),
  );
  if (!duplicate) {
    return null;
  }
  const day = days[duplicate.dayId];
  const location = [
    day && formatDayName(day),
    rolls[duplicate.rollId]?.code,
    formatClip(duplicate.clipNumber),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Banner
      tone="warning"
      message={formatMessage(messages.repeatedTake, {takeLabel, location})}
    />
  );
};
