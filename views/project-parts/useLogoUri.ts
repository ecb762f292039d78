import {toBase64} from '@exodus/bytes/base64.js';
import {useEffect, useState} from 'react';
import {useAppDispatch, useAppSelector, useServices} from '../../store/hooks';
import {selectLogoRevision} from '../../store/rowSelectors';
import {readLogo} from '../../store/rowThunks';

export const toJpegUri = (jpegBase64: string): string =>
  `data:image/jpeg;base64,${jpegBase64}`;

/** `null` without a logo, and while its file is unreadable or has not synced. */
export const useLogoUri = (
  projectId: string,
  logoKey: string | null,
): string | null => {
  const dispatch = useAppDispatch();
  const {crashReporter} = useServices();
  const revision = useAppSelector(state =>
    selectLogoRevision(state, projectId),
  );
  const [logo, setLogo] = useState<{key: string; uri: string} | null>(null);

  useEffect(() => {
    let isCurrent = true;
    if (logoKey !== null) {
      dispatch(readLogo(projectId, logoKey))
        .then(jpeg => {
          if (isCurrent && jpeg) {
            setLogo({key: logoKey, uri: toJpegUri(toBase64(jpeg))});
          }
        })
        .catch(error => crashReporter.reportError(error));
    }
    return () => {
      isCurrent = false;
    };
  }, [crashReporter, dispatch, logoKey, projectId, revision]);

  return logo?.key === logoKey ? logo.uri : null;
};
