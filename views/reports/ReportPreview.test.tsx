import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {
  buildProjectRows,
  buildTake,
  PROJECT_ID,
} from '../../dev/testing/builders';
import {readPdfTexts} from '../../dev/testing/readReports';
import {renderScreen} from '../../dev/testing/renderScreen';
import {pressButton} from '../../dev/testing/screenActions';
import type {RowSet} from '../../dev/testing/rowSet';
import {ReportPreview} from './ReportPreview';

const buildOptions = (rows: RowSet = {}) => ({
  services: createFakeServices(),
  rows: buildProjectRows({takes: [buildTake()], ...rows}),
});

const preview = (
  <ReportPreview
    projectId={PROJECT_ID}
    fileName="Proj_A_A001_Day01_20260114.pdf"
  />
);

test('hands the PDF to the viewer', async () => {
  const {services} = await renderScreen(preview, buildOptions());
  const {file} = (await screen.findByTestId('pdfView')).props;
  expect(readPdfTexts(services.files.readCacheFile(file))[0]).toContain(
    '24 1 C001',
  );
});

test('can be retried after a failure', async () => {
  const options = buildOptions();
  options.services.files.faults.failNextCall('readFont');
  await renderScreen(preview, options);
  await pressButton('Try again');
  expect(await screen.findByTestId('pdfView')).toBeTruthy();
});

test('says when its takes are gone', async () => {
  await renderScreen(preview, buildOptions({takes: []}));
  expect(await screen.findByText('This report is no longer here')).toBeTruthy();
});
