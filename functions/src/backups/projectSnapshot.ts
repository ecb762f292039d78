import {getFirestore} from 'firebase-admin/firestore';
import type {Transaction} from 'firebase-admin/firestore';
import omit from 'lodash/omit';
import orderBy from 'lodash/orderBy';
import sortedUniqBy from 'lodash/sortedUniqBy';
import {MEMBERSHIP_FIELDS} from '../../../domain/rowSchemas';
import {CHILD_TABLES} from '../../../domain/rows';
import type {BaseRow, ChildTableName} from '../../../domain/rows';
import {ServerError} from '../../../domain/serverApi';
import {getProjects, getRowVersions} from '../shared/collections';
import type {ProjectDocument} from '../shared/collections';

export interface TableSnapshot {
  table: ChildTableName;
  /** The version of each row that devices show, tombstones included. */
  rows: BaseRow[];
}

export interface ProjectSnapshot {
  /** Without the membership fields: a restored project is not shared. */
  project: ProjectDocument & {name: string};
  tables: TableSnapshot[];
}

const readTable = async (
  transaction: Transaction,
  projectId: string,
  table: ChildTableName,
): Promise<TableSnapshot> => {
  const {docs} = await transaction.get(getRowVersions(projectId, table));
  const versions = orderBy(
    docs.map(snapshot => omit(snapshot.data(), 'syncedAt')),
    ['id', 'updatedAt', 'ownerId'],
    ['asc', 'desc', 'desc'],
  );
  return {table, rows: sortedUniqBy(versions, 'id')};
};

/** Reads the whole project at one instant, without blocking its writers. */
export const readProjectSnapshot = (
  projectId: string,
): Promise<ProjectSnapshot> =>
  getFirestore().runTransaction(
    async transaction => {
      const reference = getProjects().doc(projectId);
      const project = (await transaction.get(reference)).data();
      if (project?.name === undefined) {
        throw new ServerError(
          'projectNotFound',
          `Project ${projectId} does not exist`,
        );
      }
      const tables = await Promise.all(
        CHILD_TABLES.map(table => readTable(transaction, projectId, table)),
      );
      return {
        project: {
          ...omit(project, 'syncedAt', ...MEMBERSHIP_FIELDS),
          name: project.name,
        },
        tables,
      };
    },
    {readOnly: true},
  );
