import {buildSampleProject} from '../../dev/sample/sampleProject';
import {
  buildCrewMember,
  buildFilter,
  buildProject,
  buildProjectRows,
  buildRoll,
  buildTake,
} from '../../dev/testing/builders';
import {readPdfPages, readPdfTexts} from '../../dev/testing/readReports';
import type {PdfWord} from '../../dev/testing/readReports';
import {
  buildPdfResources,
  planFiles,
  planSingleFile,
} from '../../dev/testing/reportFiles';
import type {RowSet} from '../../dev/testing/rowSet';
import {MAX_CREW_PER_ROLL} from '../../domain/limits';
import {REPORT_TYPES} from '../../domain/reportOptions';
import {PAPER_SIZES} from '../../domain/rows';
import {renderReportFile} from '../renderReportFile';

const resources = buildPdfResources();

const renderPdf = (rows: RowSet) =>
  renderReportFile(planSingleFile(rows, 'pdf'), resources);

/** A word's box is taller than its letters, so lines may share 2 points. */
const isOverlapping = (first: PdfWord, second: PdfWord) =>
  Math.min(first.right, second.right) - Math.max(first.left, second.left) >
    0.5 &&
  Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > 2;

const listMisplacedWords = (pdf: Uint8Array) =>
  readPdfPages(pdf).flatMap(({width, height, words}) =>
    words.filter(
      (word, index) =>
        word.left < 30 ||
        word.right > width - 30 ||
        word.bottom > height - 10 ||
        words.slice(0, index).some(other => isOverlapping(word, other)),
    ),
  );

describe.each(PAPER_SIZES)('on %s paper', paperSize => {
  const projects = [buildProject({paperSize})];

  test.each([
    ['a 1,000-character note', 'ж'.repeat(9).concat(' ').repeat(100), 900],
    ['an unbroken word', 'ж'.repeat(1000), 1000],
    ['a note of 500 lines', 'ж\n'.repeat(500), 500],
  ])('%s wraps and loses nothing', async (_, notes, letterCount) => {
    const pdf = await renderPdf(
      buildProjectRows({
        projects,
        takes: [buildTake(), buildTake({notes}), buildTake()],
      }),
    );
    expect(readPdfTexts(pdf).join('').match(/ж/g)).toHaveLength(letterCount);
    expect(listMisplacedWords(pdf)).toEqual([]);
  });

  test('five filters all print', async () => {
    const filters = [1, 2, 3, 4, 5].map(index =>
      buildFilter({name: `Hollywood Black Magic F${index}`}),
    );
    const pdf = await renderPdf(
      buildProjectRows({
        projects,
        filters,
        takes: [buildTake({filterIds: filters.map(({id}) => id)})],
      }),
    );
    expect(readPdfTexts(pdf).join('').match(/F\d/g)).toEqual([
      'F1',
      'F2',
      'F3',
      'F4',
      'F5',
    ]);
    expect(listMisplacedWords(pdf)).toEqual([]);
  });

  test('the largest crew continues on the next page', async () => {
    const crew = Array.from({length: MAX_CREW_PER_ROLL}, () =>
      buildCrewMember({role: 'W'.repeat(80), name: 'ж'.repeat(80)}),
    );
    const rolls = [buildRoll({crewMemberIds: crew.map(({id}) => id)})];
    const pdf = await renderPdf(
      buildProjectRows({projects, crew, rolls, takes: [buildTake()]}),
    );
    expect(readPdfTexts(pdf).join('').match(/ж/g)).toHaveLength(1600);
    expect(listMisplacedWords(pdf)).toEqual([]);
  });

  test.each(REPORT_TYPES)(
    'the longest names overlap nothing in a %s',
    async type => {
      const {rows} = buildSampleProject({
        takeCount: 12,
        hasLongNames: true,
        project: {paperSize},
      });
      const [file] = planFiles(rows, ['pdf'], {type}).slice(-1);
      expect(
        listMisplacedWords(await renderReportFile(file, resources)),
      ).toEqual([]);
    },
  );
});
