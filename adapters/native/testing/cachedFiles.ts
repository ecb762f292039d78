import type {CachedFile} from '../../../services/FileService';

export const PDF_FILE: CachedFile = {
  name: 'A001.pdf',
  path: '/cache/reports/A001.pdf',
  mimeType: 'application/pdf',
};

export const CSV_FILE: CachedFile = {
  name: 'A001.csv',
  path: '/cache/reports/A001.csv',
  mimeType: 'text/csv',
};
