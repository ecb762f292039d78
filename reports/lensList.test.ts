import {generateProject} from '../dev/sample/generateProject';
import {buildLens, buildProjectRows, buildTake} from '../dev/testing/builders';
import {readPdfTexts} from '../dev/testing/readReports';
import {buildPdfResources, planSingleFile} from '../dev/testing/reportFiles';
import {buildLensListSections} from './lensList';
import {renderReportFile} from './renderReportFile';

test('a set whose name is spelled in two cases has one heading', async () => {
  const rows = buildProjectRows({
    lenses: [
      buildLens({id: 'wide', setName: 'Cooke', focalMm: 18}),
      buildLens({id: 'long', setName: 'COOKE', focalMm: 100}),
    ],
    takes: [buildTake({lensId: 'long'}), buildTake({lensId: 'wide'})],
  });
  const file = planSingleFile(rows, 'pdf', {type: 'lensList'});
  const [{table}] = await buildLensListSections(file, async () => {});
  expect(Array.from(table.iterateRows(), ({style}) => style.heading)).toEqual([
    'Cooke',
    'Cooke',
  ]);
});

describe('the PDF of a feature film', () => {
  const {rows} = generateProject({takeCount: 4000});
  const file = planSingleFile(rows, 'pdf', {type: 'lensList'});
  let pdf: Uint8Array;
  beforeAll(async () => {
    pdf = await renderReportFile(file, buildPdfResources());
  }, 60000);

  test('is compressed to under 1 MB', () => {
    expect(pdf.length).toBeLessThan(1_000_000);
  });

  test('prints every take', () => {
    expect(
      readPdfTexts(pdf)
        .join('')
        .match(/\bC\d{3}\b/g),
    ).toHaveLength(file.takeCount);
  });
});
