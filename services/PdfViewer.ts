import type {ComponentType} from 'react';
import type {CachedFile} from './FileService';

export interface PdfViewProps {
  file: CachedFile;
  onError: (error: unknown) => void;
}

export interface PdfViewer {
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
}
