import {randomUUID} from 'node:crypto';
import omit from 'lodash/omit';
import times from 'lodash/times';
import {
  MAX_CREW_PER_ROLL,
  MAX_FILTERS_PER_TAKE,
  MAX_LENGTH,
  MAX_LOGO_BYTES,
  RANGES,
} from '../../domain/limits';
import {CHILD_TABLES, TAKE_FLAGS} from '../../domain/rows';
import {
  buildRowDocument,
  canWrite,
  getFirestoreAs,
  isAllowed,
  seedSharedProject,
  setUpRulesEnvironment,
} from './testing/rulesEnvironment';

setUpRulesEnvironment();

let projectId;
beforeAll(async () => {
  projectId = await seedSharedProject();
});

const canWriteFields = (table, fields) =>
  canWrite('owner', buildRowDocument(table, projectId, 'owner', fields));
const createIds = count => times(count, () => randomUUID());

const TEXT_FIELDS = [
  ['projects', 'name', MAX_LENGTH.name],
  ['projects', 'company', MAX_LENGTH.name],
  ['cameras', 'model', MAX_LENGTH.name],
  ['cameras', 'serial', MAX_LENGTH.serial],
  ['rolls', 'code', MAX_LENGTH.rollCode],
  ['rolls', 'media', MAX_LENGTH.name],
  ['rolls', 'cameraModel', MAX_LENGTH.name],
  ['rolls', 'cameraSerial', MAX_LENGTH.serial],
  ['days', 'unitName', MAX_LENGTH.name],
  ['lenses', 'setName', MAX_LENGTH.name],
  ['lenses', 'make', MAX_LENGTH.name],
  ['lenses', 'serial', MAX_LENGTH.serial],
  ['filters', 'name', MAX_LENGTH.name],
  ['luts', 'name', MAX_LENGTH.name],
  ['crew', 'name', MAX_LENGTH.name],
  ['crew', 'role', MAX_LENGTH.name],
  ['recipients', 'email', MAX_LENGTH.email],
  ['templates', 'subject', MAX_LENGTH.subject],
  ['templates', 'message', MAX_LENGTH.message],
  ['takes', 'episode', MAX_LENGTH.episode],
  ['takes', 'scene', MAX_LENGTH.scene],
  ['takes', 'setupSuffix', MAX_LENGTH.setupSuffix],
  ['takes', 'stop', MAX_LENGTH.setting],
  ['takes', 'shutter', MAX_LENGTH.setting],
  ['takes', 'tilt', MAX_LENGTH.setting],
  ['takes', 'notes', MAX_LENGTH.notes],
];

const NUMBER_FIELDS = [
  ['days', 'dayNumber', RANGES.dayNumber],
  ['lenses', 'focalMm', RANGES.focalMm],
  ['lenses', 'focalMaxMm', RANGES.focalMm],
  ['takes', 'slateNumber', RANGES.slateNumber],
  ['takes', 'takeNumber', RANGES.takeNumber],
  ['takes', 'clipNumber', RANGES.clipNumber],
  ['takes', 'focalMm', RANGES.focalMm],
  ['takes', 'focusM', RANGES.focusM],
  ['takes', 'focusEndM', RANGES.focusM],
  ['takes', 'heightCm', RANGES.heightCm],
  ['takes', 'iso', RANGES.iso],
  ['takes', 'whiteBalanceK', RANGES.whiteBalanceK],
  ['takes', 'fps', RANGES.fps],
];

describe.each(TEXT_FIELDS)('%s.%s', (table, field, maxLength) => {
  it.each([
    [true, 'the longest text of three-byte characters', '東'.repeat(maxLength)],
    [false, 'one character more', 'a'.repeat(maxLength + 1)],
    [false, 'a list', ['a']],
  ])('gives %s for %s', async (expected, _description, value) => {
    expect(await canWriteFields(table, {[field]: value})).toBe(expected);
  });
});

describe.each(NUMBER_FIELDS)('%s.%s', (table, field, {min, max}) => {
  it.each([
    [true, min],
    [true, max],
    [false, min - 1],
    [false, max + 1],
    [false, String(min)],
    [false, NaN],
  ])('gives %s for %p', async (expected, value) => {
    expect(await canWriteFields(table, {[field]: value})).toBe(expected);
  });
});

it.each([
  ['takes', 'notes', '🎬'.repeat(MAX_LENGTH.notes / 2)],
  ['takes', 'notes', 'Two\nlines'],
  ['takes', 'fps', 23.976],
  ['takes', 'focusM', 1.8288],
  ['takes', 'takeNumber', null],
  ['lenses', 'focalMm', 15.5],
  ['rolls', 'crewMemberIds', createIds(MAX_CREW_PER_ROLL)],
  ['logoFiles', 'jpegBase64', Buffer.alloc(MAX_LOGO_BYTES).toString('base64')],
  ['logoFiles', 'jpegBase64', ''],
])('accepts %s.%s (case %#)', async (table, field, value) => {
  expect(await canWriteFields(table, {[field]: value})).toBe(true);
});

it.each([
  ['projects', 'name', ''],
  ['projects', 'slatingStyle', 'EU'],
  ['projects', 'episodic', 'yes'],
  ['projects', 'distanceUnit', 'yards'],
  ['projects', 'paperSize', 'A3'],
  ['projects', 'logoKey', '../logo'],
  ['cameras', 'letter', 'AB'],
  ['rolls', 'status', 'lost'],
  ['rolls', 'crewMemberIds', createIds(MAX_CREW_PER_ROLL + 1)],
  ['days', 'date', '2026-13-01'],
  ['lenses', 'focalMm', null],
  ['templates', 'id', 'other'],
  ['takes', 'id', 'a_b'],
  ['takes', 'rollId', null],
  ['takes', 'takeNumber', 1.5],
  ['takes', 'circled', null],
  ['takes', 'flags', ['other']],
  ['takes', 'filterIds', createIds(MAX_FILTERS_PER_TAKE + 1)],
  ['takes', 'filterIds', ['a'.repeat(65)]],
  ['takes', 'filterIds', [{id: 'a'}]],
  ['takes', 'filterIds', [1]],
  ['takes', 'filterIds', ['a,'.repeat(1000)]],
  ['logoFiles', 'jpegBase64', 'A'.repeat(666_669)],
])('refuses %s.%s (case %#)', async (table, field, value) => {
  expect(await canWriteFields(table, {[field]: value})).toBe(false);
});

describe.each(['projects', ...CHILD_TABLES])('a row of %s', table => {
  it('is refused with an unknown field', async () => {
    expect(await canWriteFields(table, {extra: 1})).toBe(false);
  });

  it('is refused without any one of its fields', async () => {
    const newProjectId =
      table === 'projects' ? randomUUID() : await seedSharedProject();
    const {path, data} = buildRowDocument(table, newProjectId, 'owner');
    const fields = Object.keys(data);
    const results = await Promise.all(
      fields.map(field => canWrite('owner', {path, data: omit(data, field)})),
    );
    expect(fields.filter((_field, index) => results[index])).toEqual([]);
  });
});

it('accepts a writer’s update of 100 takes with every field set', async () => {
  const fullestFields = {
    ...Object.fromEntries([
      ...TEXT_FIELDS.filter(([table]) => table === 'takes').map(
        ([, field, maxLength]) => [field, '東'.repeat(maxLength)],
      ),
      ...NUMBER_FIELDS.filter(([table]) => table === 'takes').map(
        ([, field, {max}]) => [field, max],
      ),
    ]),
    lensId: randomUUID(),
    lutId: randomUUID(),
    filterIds: createIds(MAX_FILTERS_PER_TAKE),
    flags: [...TAKE_FLAGS],
    deletedAt: 1,
  };
  const documents = times(100, () =>
    buildRowDocument('takes', projectId, 'writer', fullestFields),
  );
  const commitBatch = () => {
    const firestore = getFirestoreAs('writer');
    const batch = firestore.batch();
    documents.forEach(({path, data}) =>
      batch.set(firestore.doc(path), data, {merge: true}),
    );
    return batch.commit();
  };
  await commitBatch();

  expect(await isAllowed(commitBatch())).toBe(true);
});
