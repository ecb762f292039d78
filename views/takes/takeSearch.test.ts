import {
  buildDay,
  buildLens,
  buildRoll,
  buildTake,
} from '../../dev/testing/builders';
import {groupRolls} from '../../domain/rowGroups';
import {createTakeSearch, EMPTY_TAKE_FILTER} from './takeSearch';

const lenses = {
  first: buildLens({setName: 'Set 1', focalMm: 32, serial: '004512'}),
  second: buildLens({setName: 'Set 2', focalMm: 50, make: 'Angénieux'}),
};
const takes = [
  buildTake({id: 'a', scene: '24', lensId: 'first', notes: 'Boom in frame'}),
  buildTake({id: 'b', scene: '24', setupSuffix: 'A', lensId: 'second'}),
  buildTake({id: 'c', scene: '124', lensId: 'second', notes: '東京の雨 (x2)'}),
  buildTake({id: 'd', episode: '104', slateNumber: 312, scene: '7'}),
];

const rolls = groupRolls({
  first: buildRoll({id: 'first', code: 'A001'}),
  twin: buildRoll({id: 'twin', code: 'A001'}),
});

const findIds = (filter, ...dayTakes) =>
  createTakeSearch({...EMPTY_TAKE_FILTER, ...filter}, lenses, rolls)
    .findMatches(dayTakes.map(list => ({day: buildDay(), takes: list})))
    .days.flatMap(({takeDay, isMatch}) => takeDay.takes.filter(isMatch))
    .map(({id}) => id)
    .join('');

test.each([
  ['', 'abcd'],
  ['24', 'ab'],
  ['24a', 'b'],
  ['24A/1', 'b'],
  ['104/312', 'd'],
  ['50mm', 'bc'],
  ['set 2', 'bc'],
  ['#004512', 'a'],
  ['angenieux', 'bc'],
  ['BOOM', 'a'],
  ['雨', 'c'],
  ['(x2', 'c'],
  ['124 50mm', 'c'],
  ['helicopter', ''],
])('the query "%s" finds the takes "%s"', (query, expectedIds) => {
  expect(findIds({query}, takes)).toBe(expectedIds);
});

test('a phrase on one day hides its separate words on another', () => {
  const words = buildTake({id: 'a', notes: 'plate is clean'});
  const phrase = buildTake({id: 'b', notes: 'clean plate'});
  expect(findIds({query: 'clean plate'}, [words], [phrase])).toBe('b');
});

test('the roll filter covers a roll that two devices added', () => {
  const rollTakes = ['first', 'twin', 'other'].map(rollId =>
    buildTake({id: rollId[0], rollId}),
  );
  expect(findIds({rollId: rolls.byRowId.first.row.id}, rollTakes)).toBe('ft');
});
