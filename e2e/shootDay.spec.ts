import sortBy from 'lodash/sortBy';
import {readCsv, readPdfTexts} from '../dev/testing/readReports';
import type {AppDriver} from './harness/AppDriver';
import {LogDriver} from './harness/LogDriver';
import {shareProject} from './harness/shareProject';
import {expect, test} from './harness/test';

const RENTAL_LIST = [
  'Set\tFocal length\tMake\tS/N',
  'Set 1\t32mm\tCooke S4/i\t000486',
  'Set 1\t50mm\tCooke S4/i\t000523',
  'Set 2\t50mm\tCooke S4/i\t001187',
].join('\n');

const chooseLens = async (app: AppDriver, serial: string) => {
  await app.pressButton(/^Lens[ ,]/);
  await app.sheet.getByRole('radio', {name: serial}).click();
};

const typeSetting = async (app: AppDriver, tile: string, text: string) => {
  await app.pressButton(new RegExp(`^${tile},`));
  await app.sheet.getByRole('textbox').fill(text);
  await app.pressSheetButton('Done');
};

const addCamera = async (app: AppDriver, serial: string) => {
  await app.pressButton('Add camera');
  await app.screen.getByLabel('Body').fill('ALEXA 35');
  await app.screen.getByLabel('Serial').fill(serial);
  await app.pressButton('Save');
  await app.expectRoute('Cameras');
};

const prepareProject = async (app: AppDriver) => {
  await app.pressButton('New project');
  await app.screen.getByLabel('Project name').fill('Ferry');
  await app.pressButton('Create project');

  await app.pressButton(/^Cameras,/);
  await addCamera(app, '62051');
  await addCamera(app, '62088');
  await app.goBack();
  await app.pressButton(/^Library,/);
  await app.pressButton('Add lenses');
  await app.pressSheetButton(/^Paste a rental list/);
  await app.screen
    .getByRole('textbox', {name: 'Rental list'})
    .fill(RENTAL_LIST);
  await app.pressButton('Add 3 lenses');
  await app.expectRoute('Library');
  await app.dismissNotice();
  await app.screen.getByText('Crew', {exact: true}).click();
  await app.pressButton('Add crew member');
  await app.sheet.getByRole('textbox', {name: 'Name'}).fill('Focus puller');
  await app.sheet.getByRole('textbox', {name: 'Role'}).fill('1st AC');
  await app.pressSheetButton('Save');
  await expect(app.sheet).toBeHidden();
  await app.goBack();
  await app.pressButton(/^Distribution,/);
  await app.screen.getByLabel('Add recipients').fill('Post <post@example.com>');
  await app.pressButton('Add');
  await app.notice.waitFor();
  await app.goBack();
  await app.pressButton('Start logging');
  await app.pressButton(/^Create roll/);
};

const logMainUnit = async (app: AppDriver) => {
  const log = new LogDriver(app);
  await log.startScene('24');
  await chooseLens(app, '000523');
  await typeSetting(app, 'Stop', '2.8 1/3');
  await typeSetting(app, 'Focus', '6’6”');
  await typeSetting(app, 'FPS', '23,976');
  await log.toggleRollingCamera('B');
  await log.selectCamera('B');
  await chooseLens(app, '000486');
  await app.pressButton('Same as A');
  await log.pressNextTake();
  await app.pressSheetButton('Start B001');
  await log.selectCamera('A');
  await log.pressNextTake(2);
  await log.expectNextTake('A take 3 · B take 3');
  await app.screen.getByRole('checkbox', {name: /just logged/}).click();

  await app.screen.getByRole('checkbox', {name: 'False clip'}).click();
  await app.pressButton(/^Log False Clip/);
  await app.pressButton(/^24 take 1,/);
  await chooseLens(app, '001187');
  await app.screen.getByRole('switch', {name: /whole setup/}).click();
  await app.pressButton('Save');
  await app.expectRoute('Log');
  await app.dismissNotice();

  await app.pressButton('Roll, A001');
  await app.pressSheetButton(/^Media and crew/);
  await app.pressButton('Choose crew');
  await app.sheet.getByRole('checkbox', {name: 'Focus puller'}).click();
  await app.pressSheetButton('Done');
  await app.pressButton('Save');
  await app.pressButton('Roll, A001');
  await app.pressSheetButton('Close A001, start A002');
  await app.pressButton('New Setup');
  await log.pressNextTake();
  await log.selectCamera('B');
  await app.pressButton(/^24 take 2,/);
  await app.pressButton(/^Insert a missed clip/);
  await app.pressSheetButton('Insert C003');
  await log.expectNewestTakes(['24A take 1, C004', '24 false clip, C003']);
  await app.dismissNotice();
  await log.toggleRollingCamera('A');

  await app.selectTab('Reports');
  await app.pressButton('Send to distro');
  expect(await app.waitForMailDraft()).toMatchObject({
    recipients: ['post@example.com'],
    attachments: {length: 3},
  });
  await app.restart();
};

/** Adds a day of the second unit and camera C, and logs one take of `scene` on C001. */
const logSecondUnit = async (app: AppDriver, scene: string) => {
  const log = new LogDriver(app);
  await app.selectTab('Log');
  await app.pressButton(/^Shoot day/);
  await app.pressSheetButton('Edit days');
  await app.pressButton('Add day');
  await app.screen.getByRole('checkbox', {name: '2nd Unit'}).click();
  await app.pressButton('Save');
  await app.expectRoute('Days');
  await app.goBack();
  await app.pressButton(/^Shoot day/);
  await app.sheet.getByRole('radio', {name: /2nd Unit/}).click();
  await app.pressButton(/^Rolling/);
  await app.pressSheetButton('Add camera');
  await app.pressButton('Save');
  await app.expectRoute('Log');
  await app.pressButton(/^Camera, /);
  await app.sheet.getByRole('radio', {name: /^Camera C/}).click();
  await log.startScene(scene);
  await log.pressNextTake();
  await app.pressSheetButton('Start C001');
  await log.pressNextTake();
  await log.expectNewestTakes([`${scene} take 1, C001`]);
};

const getProjectId = async (app: AppDriver) => {
  await app.waitForSync();
  const [project] = await app.page.evaluate(
    userId => window.previewControls.services.remoteStore.fetchProjects(userId),
    (await app.getUser()).id,
  );
  return project.id;
};

const saveAllReports = async (app: AppDriver, fileCount: number) => {
  await app.selectTab('Reports');
  await app.pressButton(/^Day,/);
  await app.sheet.getByRole('radio', {name: /^All days/}).click();
  await app.screen.getByRole('checkbox', {name: 'CSV'}).click();
  await app.screen.getByText(`${fileCount} files · 8 takes`).waitFor();
  await app.pressButton('Share/Save');
  await app.pressSheetButton(/^Save to this device/);
  return sortBy(await app.waitForSavedFiles(fileCount), 'name');
};

const COLUMNS = [
  'Unit',
  'Roll',
  'Clip',
  'Scene',
  'Setup',
  'Take',
  'Circled',
  'Lens Serial',
  'Stop',
  'Focus',
  'FPS',
  'Flags',
  'Body Serial',
  'Crew',
];

test('a reader in post gets every clip of a day that two units logged', async ({
  app,
  launchApp,
}) => {
  test.slow();
  await app.signIn({billing: {status: 'active'}});
  await prepareProject(app);
  await logMainUnit(app);
  const projectId = await getProjectId(app);

  // Offline, both phones add the same day, camera and roll.
  const writer = await launchApp();
  await shareProject({
    owner: app,
    participant: writer,
    projectId,
    permission: 'write',
  });
  await writer.selectTab('Log');
  await writer.screen.getByRole('button', {name: 'Carry on'}).waitFor();
  for (const [phone, scene] of [
    [writer, '90'],
    [app, '91'],
  ] as const) {
    await phone.setOffline();
    await logSecondUnit(phone, scene);
  }
  for (const phone of [writer, app]) {
    await phone.setOffline(false);
    await phone.waitForSync();
  }

  const reader = await launchApp();
  await shareProject({
    owner: app,
    participant: reader,
    projectId,
    permission: 'read',
  });
  const files = await saveAllReports(reader, 8);

  const records = files
    .filter(({name}) => name.endsWith('.csv'))
    .flatMap(({bytes}) => readCsv(bytes));
  expect(
    records.map(record => COLUMNS.map(column => record[column]).join('|')),
  ).toEqual([
    'Main|A001|C001|24||1|No|#001187|T2.8 ⅓|6′ 6″|23.976||#62051|1st AC: Focus puller',
    'Main|A001|C002|24||2|Yes|#001187|T2.8 ⅓|6′ 6″|23.976||#62051|1st AC: Focus puller',
    'Main|A001|C003|24|||No|||||False clip|#62051|1st AC: Focus puller',
    'Main|A002|C001|24|A|1|No|#001187|T2.8 ⅓||23.976||#62051|1st AC: Focus puller',
    'Main|B001|C001|24||1|No|#000486|||23.976||#62088|',
    'Main|B001|C002|24||2|Yes|#000486|||23.976||#62088|',
    'Main|B001|C003|24|||No|||||False clip|#62088|',
    'Main|B001|C004|24|A|1|No|#000486|||23.976||#62088|',
    '2nd Unit|C001|C001|90||1|No|||||||',
    '2nd Unit|C001|C001|91||1|No|||||||',
  ]);
  expect(readPdfTexts(files[1].bytes).join()).toContain(
    '24 2 C002 50 mm Set 2 · #001187 T2.8 ⅓ 6′ 6″ 23.976',
  );
});
