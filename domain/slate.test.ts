import fc from 'fast-check';
import {buildCamera, buildTake} from '../dev/testing/builders';
import {groupCameras} from './rowGroups';
import {
  compareSetupSuffixes,
  findRepeatedTakes,
  formatSlateLabel,
  getNextSetupSuffix,
  getSlateKey,
} from './slate';

const NO_SLATE = {
  episode: null,
  scene: null,
  setupSuffix: null,
  slateNumber: null,
};

describe('getNextSetupSuffix', () => {
  const suffixes = fc.stringMatching(/^[A-HJ-NP-Z]{1,3}$/);

  test.each([
    [null, 'A'],
    ['A', 'B'],
    ['H', 'J'],
    ['N', 'P'],
    ['Z', 'AA'],
    ['AH', 'AJ'],
    ['AZ', 'BA'],
    ['HZ', 'JA'],
    ['ZZ', 'AAA'],
    ['I', 'J'],
    ['O', 'P'],
  ])('follows %s with %s', (suffix, expected) => {
    expect(getNextSetupSuffix(suffix)).toBe(expected);
  });

  test('never gives an I or an O', () => {
    fc.assert(
      fc.property(suffixes, suffix => !/[IO]/.test(getNextSetupSuffix(suffix))),
      {seed: 1},
    );
  });

  test('always sorts after its input', () => {
    fc.assert(
      fc.property(
        suffixes,
        suffix => compareSetupSuffixes(getNextSetupSuffix(suffix), suffix) > 0,
      ),
      {seed: 1},
    );
  });
});

describe('formatSlateLabel', () => {
  test.each([
    [{scene: '24'}, '24'],
    [{scene: '24', setupSuffix: 'A'}, '24A'],
    [{episode: '104', scene: '24', setupSuffix: 'A'}, '104/24A'],
    [{scene: '24', slateNumber: 312}, '312'],
    [{episode: '104', slateNumber: 312}, '104 / 312'],
    [{episode: '104'}, ''],
  ])('formats %j as "%s"', (slate, expected) => {
    expect(formatSlateLabel({...NO_SLATE, ...slate})).toBe(expected);
  });
});

describe('getSlateKey', () => {
  test('tells scene 10A from scene 10, setup A', () => {
    expect(getSlateKey({...NO_SLATE, scene: '10A'})).not.toBe(
      getSlateKey({...NO_SLATE, scene: '10', setupSuffix: 'A'}),
    );
  });

  test('ignores the scene of a UK slate', () => {
    expect(getSlateKey({...NO_SLATE, scene: '7', slateNumber: 312})).toBe(
      getSlateKey({...NO_SLATE, slateNumber: 312}),
    );
  });
});

describe('findRepeatedTakes', () => {
  const cameras = groupCameras({
    a: buildCamera({id: 'a'}),
    duplicateA: buildCamera({id: 'duplicateA'}),
    b: buildCamera({id: 'b', letter: 'B'}),
  });

  test('finds both takes of a repeat, across duplicate camera rows', () => {
    const takes = [
      buildTake({id: 'first', cameraId: 'a'}),
      buildTake({id: 'other', cameraId: 'a', takeNumber: 2}),
      buildTake({id: 'second', cameraId: 'duplicateA'}),
    ];
    expect([...findRepeatedTakes(takes, cameras)]).toEqual(['first', 'second']);
  });

  test('accepts the same take on another camera', () => {
    const takes = [buildTake({cameraId: 'a'}), buildTake({cameraId: 'b'})];
    expect(findRepeatedTakes(takes, cameras).size).toBe(0);
  });

  test('ignores false clips', () => {
    const takes = [
      buildTake({takeNumber: null}),
      buildTake({takeNumber: null}),
    ];
    expect(findRepeatedTakes(takes, cameras).size).toBe(0);
  });
});
