import type {CachedFile} from '../../services/FileService';

export const toFileUri = (file: CachedFile): string =>
  `file://${encodeURI(file.path)}`;
