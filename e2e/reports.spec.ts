import {
  buildDay,
  buildLens,
  buildLogState,
  buildProjectRows,
  buildRecipient,
  buildTake,
  buildTemplate,
} from '../dev/testing/builders';
import {readCsv, readPdfTexts} from '../dev/testing/readReports';
import type {AppDriver} from './harness/AppDriver';
import {expect, test} from './harness/test';

const FILE_STEM = 'Proj_A_A001_Day01_20260114';
const ADDRESSES = ['post@example.com', 'dit@example.com', 'vfx@example.com'];

const DISTRO_ROWS = buildProjectRows({
  takes: [buildTake()],
  recipients: ADDRESSES.map((email, position) =>
    buildRecipient({email, position}),
  ),
  templates: [buildTemplate()],
});

const savePdfAndCsv = async (app: AppDriver) => {
  await app.screen.getByRole('checkbox', {name: 'CSV'}).click();
  await app.pressButton('Share/Save');
  await app.pressSheetButton(/^Save to this device/);
  const [pdf, csv] = await app.waitForSavedFiles(2);
  return {
    names: [pdf.name, csv.name],
    pdfText: readPdfTexts(pdf.bytes).join(''),
    records: readCsv(csv.bytes),
  };
};

test('logged takes are saved as PDF and CSV after an offline restart', async ({
  app,
}) => {
  await app.signIn();
  await app.seedRows(buildProjectRows(), {
    logState: buildLogState({scene: '24'}),
  });
  await app.selectTab('Log');
  for (const takeNumber of [1, 2, 3]) {
    await app.pressButton(/^Next Take/);
    await expect(
      app.screen.getByRole('button', {
        name: new RegExp(`^Take ${takeNumber + 1}, clip`),
      }),
    ).toBeVisible();
  }
  await app.setOffline();
  await app.restart();
  await app.selectTab('Reports');

  const {names, pdfText, records} = await savePdfAndCsv(app);

  expect(names).toEqual([`${FILE_STEM}.pdf`, `${FILE_STEM}.csv`]);
  expect(pdfText.match(/24 \d C\d+/g)).toEqual([
    '24 1 C001',
    '24 2 C002',
    '24 3 C003',
  ]);
  expect(records.map(({Scene, Take}) => `${Scene}/${Take}`)).toEqual([
    '24/1',
    '24/2',
    '24/3',
  ]);
});

test('acceptance 4: the Lens List shows the set and serial of a matching lens', async ({
  app,
}) => {
  await app.signIn();
  const lenses = [
    buildLens({setName: 'Set 1', serial: '001101'}),
    buildLens({setName: 'Set 2', serial: '002202'}),
  ];
  await app.seedRows(buildProjectRows({lenses}), {
    logState: buildLogState({scene: '24'}),
  });
  await app.selectTab('Log');
  await app.pressButton(/^Lens/);
  await app.sheet.getByRole('radio', {name: /002202/}).click();
  await app.pressButton(/^Next Take/);
  await app.selectTab('Reports');
  await app.screen.getByRole('radio', {name: 'Lens List'}).click();

  const {pdfText, records} = await savePdfAndCsv(app);

  expect(pdfText).toContain('Set 2 50 mm #002202 24 1');
  expect(pdfText).not.toContain('Set 1');
  expect(records).toMatchObject([
    {Set: 'Set 2', Serial: '#002202', Scene: '24', Take: '1'},
  ]);
});

test('acceptance 6: Send to distro opens the composer with the recipients, subject and file', async ({
  app,
}) => {
  await app.signIn({billing: {status: 'active'}});
  await app.seedRows(DISTRO_ROWS, {logState: buildLogState()});
  await app.selectTab('Reports');
  await app.pressButton(/^Roll,/);
  await app.sheet.getByRole('radio', {name: /^A001/}).click();

  await app.pressButton('Send to distro');

  expect(await app.waitForMailDraft()).toMatchObject({
    recipients: ADDRESSES,
    subject: 'Proj camera reports, day 1',
    message: 'The reports for 14 Jan 2026 are attached.',
    attachments: [{name: `${FILE_STEM}.pdf`}],
  });
});

test('acceptance 7: Send to distro shows the Paywall to an unsubscribed user', async ({
  app,
}) => {
  await app.signIn();
  await app.seedRows(DISTRO_ROWS, {logState: buildLogState()});
  await app.selectTab('Reports');

  await app.pressButton('Send to distro');

  await app.expectRoute('Paywall');
  expect(await app.useServices(({share}) => share.mailDrafts)).toEqual([]);
});

test('sending carries on after the trial starts', async ({app}) => {
  await app.signIn();
  await app.seedRows(DISTRO_ROWS, {logState: buildLogState()});
  await app.selectTab('Reports');

  await app.pressButton('Send to distro');
  await app.pressButton(/free trial/);

  expect(await app.waitForMailDraft()).toMatchObject({recipients: ADDRESSES});
});

for (const [offset, timezoneId, localTime] of [
  ['UTC−8', 'America/Los_Angeles', '2026/01/14 04:00:00'],
  ['UTC+13', 'Pacific/Auckland', '2026/01/15 01:00:00'],
]) {
  test.describe(`in ${offset}`, () => {
    test.use({timezoneId});

    test.beforeEach(async ({app}) => {
      await app.signIn();
      const rows = buildProjectRows({
        days: [buildDay({date: '2026-01-14'})],
        takes: [buildTake({createdAt: Date.UTC(2026, 0, 14, 12)})],
      });
      await app.seedRows(rows, {logState: buildLogState()});
      await app.selectTab('Reports');
    });

    test('the name, the PDF and the CSV carry the shoot date', async ({
      app,
    }) => {
      const {names, pdfText, records} = await savePdfAndCsv(app);

      expect(names[0]).toBe(`${FILE_STEM}.pdf`);
      expect(pdfText).toContain('Wed 14 Jan 2026');
      expect(records).toMatchObject([{Date: '2026-01-14'}]);
    });

    test('VES timestamps are in local time', async ({app}) => {
      await app.screen.getByRole('checkbox', {name: 'PDF'}).click();
      await app.pressButton(/^For post/);
      await app.sheet.getByRole('checkbox', {name: /^VES/}).click();
      await app.sheet.getByRole('button', {name: 'Done'}).click();
      await app.pressButton('Share/Save');
      await app.pressSheetButton(/^Save to this device/);

      const [{bytes}] = await app.waitForSavedFiles();
      expect(readCsv(bytes)).toMatchObject([{'Tk Creation Date': localTime}]);
    });
  });
}
