import {buildCrewMember, buildRoll} from '../dev/testing/builders';
import {buildLogSnapshot} from '../dev/testing/logBuilders';
import {getCameraPosition} from './logPosition';
import {buildReload, proposeReloadCode} from './reload';
import type {Roll} from './rows';

const NEW_ROLL = {id: 'new', code: 'A002', createdAt: 5};

const buildLoadedCamera = (rolls: Roll[]) => {
  const {context, position} = buildLogSnapshot({rolls});
  return [
    context.rolls,
    getCameraPosition(context, position, context.cameras.live[0]),
  ] as const;
};

test('proposes the next code of this device, not that of another unit', () => {
  const rolls = [
    buildRoll(),
    buildRoll({id: 'other', code: 'A501', createdAt: Infinity}),
  ];
  expect(proposeReloadCode(...buildLoadedCamera(rolls))).toBe('A002');
});

test('skips the code of a closed roll', () => {
  const rolls = [
    buildRoll(),
    buildRoll({id: 'other', code: 'A002', status: 'closed'}),
  ];
  expect(proposeReloadCode(...buildLoadedCamera(rolls))).toBe('A003');
});

test('closes every duplicate row of the current roll', () => {
  const {rows} = buildReload(
    ...buildLoadedCamera([buildRoll(), buildRoll({id: 'duplicate'})]),
    NEW_ROLL,
    {},
  );
  expect(rows.map(({code, status}) => `${code} ${status}`)).toEqual([
    'A001 closed',
    'A001 closed',
    'A002 open',
  ]);
});

test('carries the media and crew to the new roll', () => {
  const carried = {media: 'CFexpress', crewMemberIds: ['crew-1']};
  const {rows} = buildReload(
    ...buildLoadedCamera([buildRoll(carried)]),
    NEW_ROLL,
    {},
  );
  expect(rows.at(-1)).toMatchObject({id: 'new', ...carried});
});

test('starts a prepared open roll without creating another', () => {
  const rolls = [buildRoll(), buildRoll({id: 'prepared', code: 'A002'})];
  expect(buildReload(...buildLoadedCamera(rolls), NEW_ROLL, {})).toMatchObject({
    rollId: 'prepared',
    rows: [{code: 'A001', status: 'closed'}],
  });
});

test('leaves a deleted crew member off the new roll', () => {
  const crew = {'crew-1': buildCrewMember({deletedAt: 1})};
  const {rows} = buildReload(
    ...buildLoadedCamera([buildRoll({crewMemberIds: ['crew-1']})]),
    NEW_ROLL,
    crew,
  );
  expect(rows.at(-1)?.crewMemberIds).toEqual([]);
});
