import fc from 'fast-check';
import {buildTakeSettings} from '../dev/testing/builders';
import {buildTwoCameraLogState} from '../dev/testing/logBuilders';
import {INITIAL_LOG_STATE} from './logState';
import {parseLogState} from './logStateSchema';

test('reads a stored log state back unchanged', () => {
  const logState = buildTwoCameraLogState({
    iso: 800,
    flags: ['mos'],
    notes: 'Flare',
  });
  expect(parseLogState(JSON.parse(JSON.stringify(logState)))).toEqual(logState);
});

test.each([null, undefined, 'text', []])(
  'reads %j as the initial state',
  stored => {
    expect(parseLogState(stored)).toEqual(INITIAL_LOG_STATE);
  },
);

test('keeps the valid fields beside an invalid one', () => {
  expect(parseLogState({scene: '24', nextUkSlate: '312'})).toEqual({
    ...INITIAL_LOG_STATE,
    scene: '24',
  });
});

test('keeps the valid fields of a draft', () => {
  const {cameras} = parseLogState({
    cameras: {a: {draft: {notes: 'Flare', flags: ['unknown']}}},
  });
  expect(cameras.a?.draft).toEqual(buildTakeSettings({notes: 'Flare'}));
});

test('never throws on JSON', () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      expect(parseLogState({scene: value, cameras: value})).toHaveProperty(
        'cameras',
      );
    }),
    {seed: 1},
  );
});
