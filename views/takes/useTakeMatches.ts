import {useEffect, useMemo, useState} from 'react';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectRollGroups, selectRowsById} from '../../store/rowSelectors';
import type {TakeDay} from '../../store/takeSections';
import {createTakeSearch} from './takeSearch';
import type {TakeFilter, TakeMatches, TakeSearch} from './takeSearch';

/** A shorter search shows no progress, which would flicker while typing. */
const SLOW_SEARCH_MS = 200;

interface TakeMatchesState {
  matches: TakeMatches;
  isSearching: boolean;
}

/**
 * A new filter is searched in the background, and the previous one stays in
 * effect until then. A change to the takes shows at once.
 */
export const useTakeMatches = (
  projectId: string,
  takeDays: TakeDay[],
  filter: TakeFilter,
): TakeMatchesState => {
  const {crashReporter} = useServices();
  const rolls = useAppSelector(state => selectRollGroups(state, projectId));
  const lenses = useAppSelector(state =>
    selectRowsById(state, projectId, 'lenses'),
  );
  const search = useMemo(
    () => createTakeSearch(filter, lenses, rolls),
    [filter, lenses, rolls],
  );
  const [shownSearch, setShownSearch] = useState(search);
  const [slowSearch, setSlowSearch] = useState<TakeSearch | null>(null);

  useEffect(() => {
    if (search === shownSearch) {
      return undefined;
    }
    const controller = new AbortController();
    const timer = setTimeout(() => setSlowSearch(search), SLOW_SEARCH_MS);
    search.prepareDays(takeDays, controller.signal).then(
      () => !controller.signal.aborted && setShownSearch(search),
      (error: unknown) => crashReporter.reportError(error),
    );
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [crashReporter, search, shownSearch, takeDays]);

  const matches = useMemo(
    () => shownSearch.findMatches(takeDays),
    [shownSearch, takeDays],
  );
  return {
    matches,
    isSearching: search === slowSearch && search !== shownSearch,
  };
};
