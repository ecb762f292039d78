import {randomUUID} from 'node:crypto';
import type {SeededProject} from '../../dev/preview/previewControls';
import {PROJECT_ID, TEST_USER} from '../../dev/testing/builders';
import type {RowSet} from '../../dev/testing/rowSet';

/** Replaces the builders' default project id with a new one, and their user with `userId`. */
export const assignProject = (rows: RowSet, userId: string): SeededProject => {
  const builtProjectId = rows.projects?.[0]?.id ?? PROJECT_ID;
  const projectId = randomUUID();
  const replacements = new Map([
    [builtProjectId, projectId],
    [TEST_USER.id, userId],
  ]);
  return {
    projectId,
    rows: JSON.parse(
      JSON.stringify(rows),
      (_key, value) => replacements.get(value) ?? value,
    ),
  };
};
