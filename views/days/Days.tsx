import Calendar from 'lucide-react-native/icons/calendar';
import {useMemo} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ListRow} from '../../components/ListRow';
import {formatShootDate} from '../../domain/shootDate';
import type {RouteParams} from '../../services/RouteParams';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentPosition} from '../../store/logSelectors';
import {selectCanWrite, selectDayGroups} from '../../store/rowSelectors';
import {GroupListScreen} from '../project-parts/GroupListScreen';
import {useTakeCountLabel} from '../project-parts/useTakeCountLabel';
import {GuideLink} from '../shell/GuideLink';
import {useNavigation} from '../shell/useNavigation';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {formatDayName} from './formatDayName';
import {messages} from './messages';

export const Days: FC<RouteParams['Days']> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const days = useAppSelector(state => selectDayGroups(state, projectId));
  const canWrite = useAppSelector(state => selectCanWrite(state, projectId));
  const currentDay = useVisibleSelector(
    state => selectCurrentPosition(state, projectId).day,
  );
  const formatTakeCount = useTakeCountLabel(projectId, 'days');
  const newestFirst = useMemo(() => [...days.live].reverse(), [days]);

  const openEditor = (dayId: string | null): Promise<void> =>
    navigation.push('DayEditor', {projectId, dayId});

  return (
    <GroupListScreen
      groups={newestFirst}
      isReadOnly={!canWrite}
      emptyState={{
        icon: Calendar,
        title: formatMessage(messages.emptyTitle),
        message: formatMessage(messages.emptyMessage),
      }}
      addAction={{
        label: formatMessage(messages.add),
        onPress: () => openEditor(null),
      }}
      guideLink={
        <GuideLink
          pageId="camerasAndUnits"
          label={formatMessage(messages.guide)}
        />
      }
      renderRow={({row, ids}) => {
        const date = formatShootDate(row.date);
        const isCurrent = row.id === currentDay?.id;
        return (
          <ListRow
            title={formatDayName(row)}
            subtitle={
              isCurrent ? formatMessage(messages.currentDate, {date}) : date
            }
            subtitleColor={isCurrent ? 'accent' : undefined}
            value={formatTakeCount(ids)}
            onPress={() => openEditor(row.id)}
          />
        );
      }}
    />
  );
};
