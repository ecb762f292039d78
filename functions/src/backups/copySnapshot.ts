import {MAX_LENGTH} from '../../../domain/limits';
import type {BaseRow} from '../../../domain/rows';
import {hashText} from '../shared/hashText';
import type {ProjectSnapshot, TableSnapshot} from './projectSnapshot';

export interface RestoreTarget {
  projectId: string;
  userId: string;
  /** True when the original still exists, so that the copy needs another name. */
  hasLiveOriginal: boolean;
}

const NAME_SUFFIX = ' (restored)';

/** The limit counts UTF-16 code units, and a cut must not split a character. */
const appendNameSuffix = (name: string): string =>
  name
    .slice(0, MAX_LENGTH.name - NAME_SUFFIX.length)
    .replace(/\p{Surrogate}$/u, '')
    .trimEnd() + NAME_SUFFIX;

/**
 * Moves a snapshot to a new project, with every row as the restoring user's
 * version. Row ids stay, so references between rows hold.
 */
export const copySnapshot = (
  {project, tables}: ProjectSnapshot,
  {projectId, userId, hasLiveOriginal}: RestoreTarget,
): ProjectSnapshot => {
  // Media keys are global on a device, so the copy cannot share the original's.
  const logoKey = hashText(projectId);

  const copyRows = ({table, rows}: TableSnapshot): BaseRow[] => {
    const copies = rows.map(row => ({...row, projectId, ownerId: userId}));
    switch (table) {
      case 'templates':
        return copies.map(row => ({...row, id: projectId}));
      case 'logoFiles':
        return copies
          .filter(row => row.id === project.logoKey)
          .map(row => ({...row, id: logoKey}));
      default:
        return copies;
    }
  };

  return {
    project: {
      ...project,
      id: projectId,
      projectId,
      ownerId: userId,
      name: hasLiveOriginal ? appendNameSuffix(project.name) : project.name,
      logoKey: project.logoKey ? logoKey : null,
      updatedAt: Date.now(),
      deletedAt: null,
    },
    tables: tables.map(table => ({...table, rows: copyRows(table)})),
  };
};
