import type {FC} from 'react';
import {useAppSelector} from '../../store/hooks';
import {selectIsDownloading} from '../../store/syncStatus';
import {TakeLoadProgress} from '../sync-status/TakeLoadProgress';

interface DownloadProgressProps {
  projectId: string;
}

/** Shows an unfinished first pull, during which Log counts from incomplete takes. */
export const DownloadProgress: FC<DownloadProgressProps> = ({projectId}) => {
  const isDownloading = useAppSelector(state =>
    selectIsDownloading(state, projectId),
  );
  return isDownloading ? <TakeLoadProgress projectId={projectId} /> : null;
};
