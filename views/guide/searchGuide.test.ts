import {GUIDE_PAGE_IDS, guidePages} from './guidePages';
import {searchGuide} from './searchGuide';

const searchPageIds = query => searchGuide(query).map(({pageId}) => pageId);

it('lists every page in exactly one chapter', () => {
  expect([...GUIDE_PAGE_IDS].sort()).toEqual(Object.keys(guidePages).sort());
});

it('ranks a match in the title first', () => {
  expect(searchPageIds('OFFLINE')[0]).toBe('offline');
});

it('requires every word of the query', () => {
  expect(searchPageIds('rental spreadsheet')).toEqual(['lensSets']);
});

it('gives the matching text, without markup, as the excerpt', () => {
  expect(searchGuide('junk')[0].excerpt).toMatch(
    /junk folder or tap Send a new code/,
  );
});

it('finds no page for an unknown word', () => {
  expect(searchPageIds('(xylophone')).toEqual([]);
});
