import {toBase64} from '@exodus/bytes/base64.js';
import {v4 as createUuid} from 'uuid';
import {convertToLogoJpeg} from '../domain/logoImage';
import type {RowWrite} from '../domain/rows';
import type {ImagePickerResult} from '../services/ImagePicker';
import {selectProject} from './rowSelectors';
import {commitChanges} from './rowThunks';
import type {AppThunk} from './types';

/** Opens the photo picker. The `bytes` of a picked image are the logo JPEG. */
export const pickLogo =
  (): AppThunk<Promise<ImagePickerResult>> =>
  async (_dispatch, _getState, {imagePicker, crashReporter}) => {
    try {
      const result = await imagePicker.pickImage();
      if (result.status !== 'picked') {
        return result;
      }
      // Metro inlines the require, so the codecs are first evaluated here.
      return {status: 'picked', bytes: await convertToLogoJpeg(result.bytes)};
    } catch (error) {
      crashReporter.reportError(error);
      return {status: 'unreadable'};
    }
  };

/** No row refers to the file, so a failure only wastes its space. */
const removeUnusedFile =
  (logoKey: string): AppThunk<Promise<void>> =>
  (_dispatch, _getState, {mediaStore, crashReporter}) =>
    mediaStore.remove(logoKey).catch(error => crashReporter.reportError(error));

const buildLogoWrite = (
  projectId: string,
  id: string,
  jpeg: Uint8Array | null,
): RowWrite => ({
  table: 'logoFiles',
  row: jpeg
    ? {id, projectId, deletedAt: null, jpegBase64: toBase64(jpeg)}
    : {id, projectId, deletedAt: Date.now(), jpegBase64: ''},
});

/** Points the project at `logoKey` and tombstones its previous logo. */
const commitLogo =
  (
    projectId: string,
    logoKey: string | null,
    logoWrites: RowWrite[],
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const previousKey = selectProject(getState(), projectId)?.logoKey;
    await dispatch(
      commitChanges(projectId, state => {
        const project = selectProject(state, projectId);
        if (!project) {
          throw new Error(`Project ${projectId} does not exist`);
        }
        const tombstones = project.logoKey
          ? [buildLogoWrite(projectId, project.logoKey, null)]
          : [];
        return {
          rows: [
            ...logoWrites,
            {table: 'projects', row: {...project, logoKey}},
            ...tombstones,
          ],
        };
      }),
    );
    if (previousKey) {
      await dispatch(removeUnusedFile(previousKey));
    }
  };

/** Sets the logo, or removes it if `jpeg` is `null`. A failure changes nothing. */
export const saveLogo =
  (projectId: string, jpeg: Uint8Array | null): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {mediaStore}) => {
    if (jpeg === null) {
      await dispatch(commitLogo(projectId, null, []));
      return;
    }
    const logoKey = createUuid();
    await mediaStore.put(logoKey, jpeg);
    try {
      const logoWrite = buildLogoWrite(projectId, logoKey, jpeg);
      await dispatch(commitLogo(projectId, logoKey, [logoWrite]));
    } catch (error) {
      await dispatch(removeUnusedFile(logoKey));
      throw error;
    }
  };
