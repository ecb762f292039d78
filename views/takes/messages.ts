import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('takes', {
  search: 'Search slate, lens or note',
  allDays: 'All days',
  allRolls: 'All rolls',
  circled: 'Circled',
  dayTitle: 'Day',
  rollTitle: 'Roll',
  dayFilter: 'Day filter, {selection}',
  rollFilter: 'Roll filter, {selection}',
  unknownDay: 'Day not synced yet',
  unknownRoll: 'Roll not synced yet',
  clipCount: '{count, plural, one {# clip} other {# clips}}',
  summary:
    '{count, plural, one {# clip} other {# clips}} · {circledCount, number} circled',
  searching: 'Searching…',
  emptyTitle: 'No takes yet',
  emptyMessage: 'Every take that is logged shows here, by day and roll.',
  startLogging: 'Go to Log',
  noMatchesTitle: 'No take matches',
  noMatchesMessage: 'Try fewer words, or look in all days and rolls.',
  clearFilters: 'Show all takes',
  loadFailed:
    'Some takes could not be read from this phone. Open this screen again to retry.',
});
