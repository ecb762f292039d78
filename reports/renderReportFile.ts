import {buildCameraListSections, buildCameraListTable} from './cameraList';
import {
  buildCameraReportSections,
  buildCameraReportTable,
} from './cameraReport';
import {buildLensListSections, buildLensListTable} from './lensList';
import {writePdf} from './pdf/writePdf';
import type {PdfResources} from './pdf/writePdf';
import type {ReportFile} from './planReport';
import type {ProgressListener, ReportSection, Table} from './table';
import {buildVesTable} from './ves';
import {CSV_DIALECTS, writeCsv} from './writeCsv';
import {buildZoeLogTable} from './zoeLog';

const ignoreProgress: ProgressListener = async () => {};

export const buildPdfSections = async (
  file: ReportFile,
  onProgress: ProgressListener = ignoreProgress,
): Promise<ReportSection[]> => {
  switch (file.selection.type) {
    case 'cameraReport':
      return buildCameraReportSections(file);
    case 'cameraList':
      return buildCameraListSections(file);
    case 'lensList':
      return buildLensListSections(file, onProgress);
  }
};

const buildCsvTable = async (
  file: ReportFile,
  onProgress: ProgressListener,
): Promise<Table> => {
  if (file.format === 'zoeLog') {
    return buildZoeLogTable(file);
  }
  if (file.format === 'ves') {
    return buildVesTable(file);
  }
  switch (file.selection.type) {
    case 'cameraReport':
      return buildCameraReportTable(file.source, file.segments);
    case 'cameraList':
      return buildCameraListTable(file);
    case 'lensList':
      return buildLensListTable(file, onProgress);
  }
};

/** Returns the bytes of one file of a `ReportPlan`. */
export const renderReportFile = async (
  file: ReportFile,
  resources: PdfResources,
  onProgress: ProgressListener = ignoreProgress,
): Promise<Uint8Array> =>
  file.format === 'pdf'
    ? writePdf(
        file.source.project,
        await buildPdfSections(file, onProgress),
        resources,
        onProgress,
      )
    : writeCsv(
        await buildCsvTable(file, onProgress),
        CSV_DIALECTS[file.format],
        onProgress,
      );
