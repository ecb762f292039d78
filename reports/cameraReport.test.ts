import {
  buildDay,
  buildProjectRows,
  buildRoll,
  buildTake,
  DAY_ID,
} from '../dev/testing/builders';
import {readPdfTexts} from '../dev/testing/readReports';
import {buildPdfResources, planSingleFile} from '../dev/testing/reportFiles';
import type {RowSet} from '../dev/testing/rowSet';
import type {ReportSelection} from '../domain/reportOptions';
import {renderReportFile} from './renderReportFile';

const resources = buildPdfResources();

const renderText = async (
  rows: RowSet,
  selection?: Partial<ReportSelection>,
) => {
  const file = planSingleFile(buildProjectRows(rows), 'pdf', selection);
  return readPdfTexts(await renderReportFile(file, resources)).join('');
};

describe('a closed roll that spans days', () => {
  const rows = {
    days: [
      buildDay(),
      buildDay({id: 'day-2', dayNumber: 2, date: '2026-01-15'}),
    ],
    rolls: [buildRoll({status: 'closed'})],
    takes: [
      buildTake({circled: true}),
      buildTake({dayId: 'day-2', clipNumber: 2}),
    ],
  };

  test('is not called complete on its first day', async () => {
    const text = await renderText(rows, {dayId: DAY_ID});
    expect(text).toContain('Roll continues on Day 2');
    expect(text).not.toContain('Roll complete');
  });

  test('is complete on its last day', async () => {
    expect(await renderText(rows, {dayId: 'day-2'})).toContain('Roll complete');
  });

  test('names the day that it continues from', async () => {
    expect(await renderText(rows, {dayId: 'day-2'})).toMatch(
      /CONTINUED FROM\n.*Day 1/,
    );
  });

  test('continues even if the later clips are not selected', async () => {
    expect(await renderText(rows, {isCircledOnly: true})).toContain(
      'Roll continues on Day 2',
    );
  });
});

test('a roll that two devices added prints the details that either entered', async () => {
  const rolls = [
    buildRoll({media: 'AXS 1 TB', updatedAt: 1}),
    buildRoll({id: 'roll-2', cameraModel: 'VENICE 2', updatedAt: 2}),
  ];
  expect(await renderText({rolls, takes: [buildTake()]})).toContain(
    'VENICE 2 AXS 1 TB',
  );
});

test('the footer names a unit other than Main', async () => {
  const rows = {days: [buildDay({unitName: 'Splinter'})], takes: [buildTake()]};
  expect(await renderText(rows)).toContain('Day 1 (Splinter) · Roll A001');
});

test.each([
  [{episode: '104', setupSuffix: 'A'}, '104/24A tk 1'],
  [{episode: '104', slateNumber: 312}, '104 / 312 tk 1'],
  [{takeNumber: null}, 'C001'],
])('the totals list circled take %j as %s', async (overrides, expected) => {
  const takes = [buildTake({circled: true, ...overrides})];
  expect(await renderText({takes})).toContain(`circled: ${expected}`);
});
