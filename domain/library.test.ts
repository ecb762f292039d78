import {buildFilter, buildLens} from '../dev/testing/builders';
import {
  groupLensesByFocalLength,
  groupLensesBySet,
  sortByName,
} from './library';

const lenses = [
  buildLens({id: 'zoom', setName: 'Set 10', focalMm: 25, focalMaxMm: 250}),
  buildLens({id: 'b50', setName: 'Set 10', focalMm: 50}),
  buildLens({id: 'a50', setName: 'Set 2', focalMm: 50}),
  buildLens({id: 'a25', setName: 'set 2', focalMm: 25}),
];
const getIds = (rows: {id: string}[]) => rows.map(({id}) => id);

test('groupLensesBySet ignores case and orders sets by number', () => {
  expect(groupLensesBySet(lenses).map(set => getIds(set.lenses))).toEqual([
    ['a25', 'a50'],
    ['b50', 'zoom'],
  ]);
});

test('groupLensesByFocalLength groups matching lenses across sets', () => {
  expect(groupLensesByFocalLength(lenses).map(getIds)).toEqual([
    ['a25'],
    ['a50', 'b50'],
    ['zoom'],
  ]);
});

test('sortByName orders ND filters by density', () => {
  const filters = ['ND 1.2', 'ND .9', 'ND 0.3'].map(name =>
    buildFilter({name}),
  );
  expect(sortByName(filters).map(({name}) => name)).toEqual([
    'ND 0.3',
    'ND .9',
    'ND 1.2',
  ]);
});
