import {object, string, ValidationError} from 'yup';
import type {InferType} from 'yup';
import releaseJson from './release.json';

const releaseConfigSchema = object({
  firebase: object({
    apiKey: string().trim().required(),
    projectId: string()
      .trim()
      .required()
      .test(
        'isRealProject',
        'firebase.projectId must not be an emulator project',
        projectId => !projectId.startsWith('demo-'),
      ),
    appId: string().trim().required(),
  }),
  functionsRegion: string().trim().required(),
  /** Empty turns crash reports off. */
  sentryDsn: string().trim().url().default(''),
});

export type ReleaseConfig = InferType<typeof releaseConfigSchema>;

/** Throws an error that names every missing or invalid key of `json`. */
export const parseReleaseConfig = (json: unknown): ReleaseConfig => {
  try {
    return releaseConfigSchema.validateSync(json, {abortEarly: false});
  } catch (error) {
    if (ValidationError.isError(error)) {
      throw new Error(
        `config/release.json is not ready for a release build: ${error.errors.join('; ')}. See docs/phone.md.`,
      );
    }
    throw error;
  }
};

export const getReleaseConfig = (): ReleaseConfig =>
  parseReleaseConfig(releaseJson);
