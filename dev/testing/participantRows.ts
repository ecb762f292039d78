import type {Permission} from '../../domain/roles';
import {buildProject, buildProjectRows, TEST_USER} from './builders';
import type {RowSet} from './rowSet';

/** `buildProjectRows` for a project that another user shares with `TEST_USER`. */
export const buildParticipantRows = (
  permission: Permission,
  overrides: RowSet = {},
): RowSet =>
  buildProjectRows({
    projects: [
      buildProject({
        ownerId: 'user-2',
        isShared: true,
        memberIds: [TEST_USER.id],
        writerIds: permission === 'write' ? [TEST_USER.id] : [],
      }),
    ],
    ...overrides,
  });
