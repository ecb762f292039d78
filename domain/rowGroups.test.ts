import keyBy from 'lodash/keyBy';
import {buildDay, buildRoll} from '../dev/testing/builders';
import {groupDays, groupRolls} from './rowGroups';

const groupDayRows = (...days) => groupDays(keyBy(days.map(buildDay), 'id'));

it('groups the same day added on two devices', () => {
  const {live} = groupDayRows(
    {id: 'a', dayNumber: 12, unitName: 'Main'},
    {id: 'b', dayNumber: 12, unitName: 'main'},
  );
  expect(live.map(group => group.ids)).toEqual([['a', 'b']]);
});

it('keeps the same day number of two units apart', () => {
  const {live} = groupDayRows(
    {id: 'a', unitName: 'Main'},
    {id: 'b', unitName: 'Second'},
  );
  expect(live.map(group => group.ids)).toEqual([['a'], ['b']]);
});

it('displays a live row rather than a newer tombstone', () => {
  const {byRowId} = groupDayRows(
    {id: 'a', updatedAt: 1},
    {id: 'b', updatedAt: 2, deletedAt: 2},
  );
  expect(byRowId.b.row.id).toBe('a');
});

it('omits a group of tombstones from the live groups', () => {
  expect(groupDayRows({id: 'a', deletedAt: 2}).live).toEqual([]);
});

it('sorts roll codes by their number', () => {
  const rolls = ['A100', 'B001', 'A99'].map(code =>
    buildRoll({id: code, code}),
  );
  expect(groupRolls(keyBy(rolls, 'id')).live.map(({key}) => key)).toEqual([
    'A99',
    'A100',
    'B001',
  ]);
});
