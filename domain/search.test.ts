import {buildLens, buildTake} from '../dev/testing/builders';
import {searchTakes} from './search';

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
  const matches = searchTakes([takes], query, lenses).flat();
  expect(matches.map(({id}) => id).join('')).toBe(expectedIds);
});
