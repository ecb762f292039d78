import keyBy from 'lodash/keyBy';
import {buildCamera} from '../dev/testing/builders';
import {createCameraSchema, proposeCameraLetter} from './cameras';
import {groupCameras} from './rowGroups';

const buildCameraGroups = (letters: string) =>
  groupCameras(
    keyBy(
      Array.from(letters, letter => buildCamera({id: letter, letter})),
      'id',
    ),
  );

describe('proposeCameraLetter', () => {
  it.each([
    ['', 'A'],
    ['AB', 'C'],
    ['AX', 'B'],
    ['ABCDEFGHIJKLMNOPQRSTUVWXYZ', null],
  ])('follows the cameras %j with %j', (letters, expected) => {
    expect(proposeCameraLetter(buildCameraGroups(letters))).toBe(expected);
  });
});

describe('createCameraSchema', () => {
  const schema = createCameraSchema(['A']);

  it('normalises the letter and keeps the zeros of a serial', () => {
    expect(
      schema.validateSync({letter: ' b', model: '', serial: ' 004512 '}),
    ).toEqual({letter: 'B', model: null, serial: '004512'});
  });

  it.each([
    ['', 'letterInvalid'],
    ['1', 'letterInvalid'],
    ['BC', 'letterInvalid'],
    ['a', 'letterTaken'],
  ])('refuses the letter %j with %s', (letter, expected) => {
    expect(() => schema.validateSync({letter})).toThrow(expected);
  });
});
