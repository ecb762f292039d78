import keyBy from 'lodash/keyBy';
import {
  buildCamera,
  buildCrewMember,
  buildRoll,
  CAMERA_ID,
} from '../dev/testing/builders';
import {omitDeletedCrew, proposeRoll} from './rolls';
import {groupRolls} from './rowGroups';
import type {Roll} from './rows';

const CAMERA = {
  row: buildCamera({model: 'Alexa 35', serial: '62001'}),
  ids: [CAMERA_ID, 'camera-duplicate'],
};

const proposeAfter = (...rolls: Partial<Roll>[]) =>
  proposeRoll(
    CAMERA,
    groupRolls(
      keyBy(
        rolls.map((roll, index) =>
          buildRoll({id: `roll-${index}`, createdAt: index, ...roll}),
        ),
        'id',
      ),
    ),
  );

describe('proposeRoll', () => {
  it('starts a camera at roll 001', () => {
    expect(proposeAfter().code).toBe('A001');
  });

  it('follows the latest roll, not the highest code', () => {
    expect(proposeAfter({code: 'A900'}, {code: 'A014'}).code).toBe('A015');
  });

  it('skips a code that another camera has used', () => {
    expect(
      proposeAfter({code: 'A001'}, {code: 'A002', cameraId: 'camera-b'}).code,
    ).toBe('A003');
  });

  it('follows a roll of a duplicate row of the camera', () => {
    expect(
      proposeAfter({code: 'A007', cameraId: 'camera-duplicate'}).code,
    ).toBe('A008');
  });

  it('proposes the code of a deleted roll again', () => {
    expect(
      proposeAfter({code: 'A001'}, {code: 'A002', deletedAt: 1}).code,
    ).toBe('A002');
  });

  it('carries the media and crew over', () => {
    expect(
      proposeAfter({media: 'Codex 2 TB', crewMemberIds: ['crew-1']}),
    ).toMatchObject({media: 'Codex 2 TB', crewMemberIds: ['crew-1']});
  });

  it('copies the body from the camera, not from the latest roll', () => {
    expect(proposeAfter({cameraModel: 'Mini LF'})).toMatchObject({
      cameraModel: 'Alexa 35',
      cameraSerial: '62001',
    });
  });
});

describe('omitDeletedCrew', () => {
  it('keeps only the crew that the library still has', () => {
    const crew = {
      live: buildCrewMember(),
      deleted: buildCrewMember({deletedAt: 1}),
    };
    const fields = proposeAfter({crewMemberIds: ['live', 'deleted']});

    expect(omitDeletedCrew(fields, crew).crewMemberIds).toEqual(['live']);
  });
});
