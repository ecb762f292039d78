import Clapperboard from 'lucide-react-native/icons/clapperboard';
import SearchX from 'lucide-react-native/icons/search-x';
import {useDeferredValue, useMemo, useState} from 'react';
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
  selectRowsById,
  selectTakeLoadProgress,
} from '../../store/rowSelectors';
import {selectTakeSections} from '../../store/takeSections';
import {MissingProject} from '../project-parts/MissingProject';
import {useNavigation} from '../shell/useNavigation';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {TakeLoadProgress} from '../sync-status/TakeLoadProgress';
import {buildTakeList, EMPTY_TAKE_FILTER} from './listItems';
import {messages} from './messages';
import {TakeFilters} from './TakeFilters';
import {TakeSectionList} from './TakeSectionList';
import {useAllTakesLoad} from './useAllTakesLoad';

export const Takes: FC<RouteParams['Takes']> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  useAllTakesLoad(projectId);
  const project = useAppSelector(state => selectProject(state, projectId));
  const canWrite = useAppSelector(state => selectCanWrite(state, projectId));
  const lenses = useAppSelector(state =>
    selectRowsById(state, projectId, 'lenses'),
  );
  const sections = useVisibleSelector(state =>
    selectTakeSections(state, projectId),
  );
  const isLoaded = useVisibleSelector(
    state => selectTakeLoadProgress(state, projectId).isComplete,
  );
  const [filter, setFilter] = useState(EMPTY_TAKE_FILTER);
  // Typing and background loading stay responsive while the list catches up.
  const listFilter = useDeferredValue(filter);
  const listSections = useDeferredValue(sections);
  const {items, headerIndexes, clipCount, circledCount} = useMemo(
    () => buildTakeList(listSections, listFilter, lenses),
    [listSections, listFilter, lenses],
  );

  if (!project) {
    return <MissingProject />;
  }
  if (isLoaded && sections.length === 0) {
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

  const hasNoMatches =
    isLoaded && listSections === sections && items.length === 0;
  return (
    <Screen
      isScrollable={hasNoMatches}
      header={
        <>
          <TakeFilters
            sections={sections}
            filter={filter}
            onChange={patch => setFilter({...filter, ...patch})}
          />
          <TakeLoadProgress projectId={projectId} />
          {isLoaded && (
            <AppText role="status" variant="caption" color="textSecondary">
              {formatMessage(messages.summary, {
                count: clipCount,
                circledCount,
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
        <TakeSectionList
          projectId={projectId}
          items={items}
          headerIndexes={headerIndexes}
          filter={listFilter}
        />
      )}
    </Screen>
  );
};
