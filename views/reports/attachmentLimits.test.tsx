import {act, screen, waitFor} from '@testing-library/react-native';
import {unzipSync} from 'fflate';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {
  buildLogState,
  buildProjectRows,
  buildRecipient,
  buildRoll,
  buildTake,
} from '../../dev/testing/builders';
import {renderScreen} from '../../dev/testing/renderScreen';
import {pressButton} from '../../dev/testing/screenActions';
import {reportFormatsChanged} from '../../store/preferences';
import {Reports} from './Reports';

// A header and one row of a Camera Report CSV are about 300 bytes.
jest.mock('../../domain/attachmentLimits', () => ({
  MAX_ATTACHMENT_COUNT: 3,
  MAX_MAIL_BYTE_COUNT: 2000,
}));

const ARCHIVE_NAME = 'Proj_CameraReports_Day01_20260114.zip';

const renderRolls = async (rollCount: number, notes = '') => {
  const services = createFakeServices();
  services.billing.setStatus({status: 'active'});
  const rolls = Array.from({length: rollCount}, (_, index) =>
    buildRoll({id: `roll-${index + 1}`, code: `A00${index + 1}`}),
  );
  const {store} = await renderScreen(<Reports />, {
    services,
    logState: buildLogState(),
    rows: buildProjectRows({
      rolls,
      takes: rolls.map(({id}) => buildTake({rollId: id, notes})),
      recipients: [buildRecipient()],
    }),
  });
  await act(async () => store.dispatch(reportFormatsChanged(['csv'])));
  return services;
};

test('files up to the count limit are attached one by one', async () => {
  const {share} = await renderRolls(3);
  await pressButton('Send to distro');
  await waitFor(() => expect(share.mailDrafts[0].attachments).toHaveLength(3));
});

test('the file list announces the archive', async () => {
  await renderRolls(4);
  expect(screen.getByText(new RegExp(ARCHIVE_NAME))).toBeTruthy();
});

test('files over the count limit are attached as one archive', async () => {
  const {share} = await renderRolls(4);
  await pressButton('Send to distro');
  await waitFor(() =>
    expect(share.mailDrafts).toMatchObject([
      {attachments: [{name: ARCHIVE_NAME, mimeType: 'application/zip'}]},
    ]),
  );
});

test('a saved archive holds every file', async () => {
  const {files} = await renderRolls(2);
  await pressButton('Share/Save');
  await pressButton(/^Save as one ZIP file/);
  await waitFor(() => expect(files.savedFiles).toHaveLength(1));
  const entries = unzipSync(files.readCacheFile(files.savedFiles[0]));
  expect(Object.keys(entries)).toEqual([
    'Proj_A_A001_Day01_20260114.csv',
    'Proj_A_A002_Day01_20260114.csv',
  ]);
});

describe('files over the size limit', () => {
  const LONG_NOTE = 'x'.repeat(1000);

  test('can go to another app instead of the composer', async () => {
    const {share} = await renderRolls(2, LONG_NOTE);
    await pressButton('Send to distro');
    await pressButton('Send with another app');
    expect(share.sharedFiles).toMatchObject([[{}, {}]]);
    expect(share.mailDrafts).toEqual([]);
  });

  test('can still be mailed', async () => {
    const {share} = await renderRolls(2, LONG_NOTE);
    await pressButton('Send to distro');
    await pressButton('Email them anyway');
    expect(share.mailDrafts).toMatchObject([{attachments: [{}, {}]}]);
  });
});
