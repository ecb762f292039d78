import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import {isLiveRow} from '../domain/rows';
import type {Roll} from '../domain/rows';
import {parseRow} from '../domain/rowSchemas';
import type {RemoteDocument, RemoteStore} from '../services/RemoteStore';

/** Bounds the number of requests when rolls were left open. */
const ROLLS_PER_CAMERA_AND_STATUS = 3;

/** The winning version of each live roll. */
const fetchRolls = async (
  remoteStore: RemoteStore,
  projectId: string,
): Promise<Roll[]> => {
  let page = await remoteStore.fetchRows({
    projectId,
    table: 'rolls',
    minSyncedAt: 0,
  });
  const documents = [...page.documents];
  while (page.next) {
    page = await page.next.fetchPage();
    documents.push(...page.documents);
  }
  const versions = documents.flatMap(
    document => parseRow('rolls', document)?.row ?? [],
  );
  return uniqBy(
    orderBy(versions, ['updatedAt', 'ownerId'], ['desc', 'desc']),
    'id',
  ).filter(isLiveRow);
};

/**
 * The takes that the next clip, take and slate numbers are counted from: those
 * of each camera's newest open rolls and newest closed rolls.
 */
export const fetchCurrentTakes = async (
  remoteStore: RemoteStore,
  projectId: string,
): Promise<RemoteDocument[]> => {
  const rolls = await fetchRolls(remoteStore, projectId);
  const currentRolls = Object.values(
    groupBy(
      orderBy(rolls, 'createdAt', 'desc'),
      ({cameraId, status}) => `${cameraId}/${status}`,
    ),
  ).flatMap(group => group.slice(0, ROLLS_PER_CAMERA_AND_STATUS));
  const documentLists = await Promise.all(
    currentRolls.map(({id}) => remoteStore.fetchRollTakes(projectId, id)),
  );
  return documentLists.flat();
};
