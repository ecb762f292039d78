import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('guide', {
  search: 'Search the guide',
  start: 'Getting started',
  onSet: 'On set',
  atWrap: 'At wrap',
  yourData: 'Your data and account',
  results: '{pageCount, plural, one {# page} other {# pages}}',
  noResultsTitle: 'Nothing found',
  noResultsMessage:
    'No page mentions “{query}”. Try one word, such as lens, roll or offline.',
  showAll: 'Show all pages',
  topBarTitle: 'User guide',
  next: 'Next',
});
