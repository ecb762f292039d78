import Clapperboard from 'lucide-react-native/icons/clapperboard';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import type {RouteParams} from '../../services/RouteParams';
import {useAppSelector} from '../../store/hooks';
import {
  selectCanWrite,
  selectProject,
  selectTakeLoadProgress,
} from '../../store/rowSelectors';
import {selectTakeDays} from '../../store/takeSections';
import {MissingProject} from '../project-parts/MissingProject';
import {useNavigation} from '../shell/useNavigation';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {TakeLoadProgress} from '../sync-status/TakeLoadProgress';
import {messages} from './messages';
import {TakeFilters} from './TakeFilters';
import {EMPTY_TAKE_FILTER} from './takeSearch';
import {TakeSectionList} from './TakeSectionList';
import {useAllTakesLoad} from './useAllTakesLoad';
import {useTakeMatches} from './useTakeMatches';

export const Takes: FC<RouteParams['Takes']> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  useAllTakesLoad(projectId);
  const project = useAppSelector(state => selectProject(state, projectId));
  const canWrite = useAppSelector(state => selectCanWrite(state, projectId));
  const takeDays = useVisibleSelector(state =>
    selectTakeDays(state, projectId),
  );
  const isLoaded = useVisibleSelector(
    state => selectTakeLoadProgress(state, projectId).isComplete,
  );
  const [filter, setFilter] = useState(EMPTY_TAKE_FILTER);
  const {matches, isSearching} = useTakeMatches(projectId, takeDays, filter);

  if (!project) {
    return <MissingProject />;
  }
  if (isLoaded && takeDays.length === 0) {
    return (
      <Screen header={<TakeLoadProgress projectId={projectId} />}>
        <EmptyState
          icon={Clapperboard}
          title={formatMessage(messages.emptyTitle)}
          message={formatMessage(messages.emptyMessage)}>
          {canWrite && (
            <Button
              label={formatMessage(messages.startLogging)}
              onPress={async () => {
                await navigation.close();
                navigation.selectTab('Log');
              }}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }

  const hasNoMatches = isLoaded && matches.clipCount === 0;
  return (
    <Screen
      isScrollable={hasNoMatches}
      header={
        <>
          <TakeFilters
            projectId={projectId}
            takeDays={takeDays}
            filter={filter}
            onChange={patch => setFilter({...filter, ...patch})}
          />
          <TakeLoadProgress projectId={projectId} />
          {isLoaded && (
            <AppText role="status" variant="caption" color="textSecondary">
              {isSearching
                ? formatMessage(messages.searching)
                : formatMessage(messages.summary, {
                    count: matches.clipCount,
                    circledCount: matches.circledCount,
                  })}
            </AppText>
          )}
        </>
      }>
      {hasNoMatches ? (
        <EmptyState
          icon={SearchX}
          title={formatMessage(messages.noMatchesTitle)}
          message={formatMessage(messages.noMatchesMessage)}>
          <Button
            label={formatMessage(messages.clearFilters)}
            variant="secondary"
            onPress={() => setFilter(EMPTY_TAKE_FILTER)}
          />
        </EmptyState>
      ) : (
        <TakeSectionList projectId={projectId} matches={matches} />
      )}
    </Screen>
  );
};
