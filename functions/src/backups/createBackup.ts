import {isLiveRow} from '../../../domain/rows';
import {hashText} from '../shared/hashText';
import {pruneBackups, writeBackup} from './backupStorage';
import type {Backup} from './backupStorage';
import {readProjectSnapshot} from './projectSnapshot';

export const createBackup = async (
  ownerId: string,
  projectId: string,
): Promise<Backup> => {
  const createdAt = Date.now();
  const snapshot = await readProjectSnapshot(projectId);
  const content = JSON.stringify(snapshot);
  const takes = snapshot.tables.find(({table}) => table === 'takes');
  const backup = await writeBackup(
    {
      ownerId,
      projectId,
      projectName: snapshot.project.name,
      takeCount: takes?.rows.filter(isLiveRow).length ?? 0,
      createdAt,
      contentHash: hashText(content),
    },
    content,
  );
  await pruneBackups(ownerId, projectId);
  return backup;
};
