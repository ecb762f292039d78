import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {v4 as createUuid} from 'uuid';
import {convertToLogoJpeg} from '../domain/logoImage';
import type {LogoFile, RowWrite, UnstampedRow} from '../domain/rows';
import type {ImagePickerResult} from '../services/ImagePicker';
import {selectProject} from './rowSelectors';
import {commitChanges} from './rowThunks';
import type {AppThunk} from './types';

export type LogoPickResult =
  | {status: 'picked'; jpegBase64: string}
  | Exclude<ImagePickerResult, {status: 'picked'}>;

/** Opens the photo picker and converts the image. Stores nothing. */
export const pickLogo =
  (): AppThunk<Promise<LogoPickResult>> =>
  async (_dispatch, _getState, {imagePicker, crashReporter}) => {
    try {
      const result = await imagePicker.pickImage();
      if (result.status !== 'picked') {
        return result;
      }
      // Metro inlines the require, so the codecs are first evaluated here.
      const jpeg = await convertToLogoJpeg(result.bytes);
      return {status: 'picked', jpegBase64: toBase64(jpeg)};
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

/** Points the project at `logo` and tombstones its previous logo. */
const commitLogo =
  (
    projectId: string,
    logo: UnstampedRow<LogoFile> | null,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const previousKey = selectProject(getState(), projectId)?.logoKey;
    await dispatch(
      commitChanges(projectId, state => {
        const project = selectProject(state, projectId);
        if (!project) {
          throw new Error(`Project ${projectId} does not exist`);
        }
        const rows: RowWrite[] = logo ? [{table: 'logoFiles', row: logo}] : [];
        rows.push({
          table: 'projects',
          row: {...project, logoKey: logo?.id ?? null},
        });
        if (project.logoKey !== null) {
          rows.push({
            table: 'logoFiles',
            row: {
              id: project.logoKey,
              projectId,
              deletedAt: Date.now(),
              jpegBase64: '',
            },
          });
        }
        return {rows};
      }),
    );
    if (previousKey) {
      await dispatch(removeUnusedFile(previousKey));
    }
  };

/** Sets the logo, or removes it for `null`. A failure changes nothing. */
export const saveLogo =
  (projectId: string, jpegBase64: string | null): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {mediaStore}) => {
    if (jpegBase64 === null) {
      await dispatch(commitLogo(projectId, null));
      return;
    }
    const logo = {id: createUuid(), projectId, deletedAt: null, jpegBase64};
    await mediaStore.put(logo.id, fromBase64(jpegBase64));
    try {
      await dispatch(commitLogo(projectId, logo));
    } catch (error) {
      await dispatch(removeUnusedFile(logo.id));
      throw error;
    }
  };
