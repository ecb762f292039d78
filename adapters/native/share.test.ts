import Share from 'react-native-share';
import {share} from './share';
import {CSV_FILE, PDF_FILE} from './testing/cachedFiles';
import {setPlatform} from './testing/setPlatform';

jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {open: jest.fn(), shareSingle: jest.fn()},
  Social: {Email: 'email'},
}));

const DRAFT = {
  recipients: ['edit@example.com', 'post@example.com', 'vfx@example.com'],
  subject: 'Day 1',
  message: '',
  attachments: [PDF_FILE, CSV_FILE],
};

const EXPECTED_OPTIONS = {
  email: 'edit@example.com,post@example.com,vfx@example.com',
  subject: 'Day 1',
  message: '',
  urls: ['file:///cache/reports/A001.pdf', 'file:///cache/reports/A001.csv'],
};

beforeEach(() => jest.resetAllMocks());

describe('composeMail on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  it('opens the composer with every recipient and file', async () => {
    expect(await share.composeMail(DRAFT)).toBe('opened');
    expect(Share.shareSingle).toHaveBeenCalledWith({
      ...EXPECTED_OPTIONS,
      social: 'email',
    });
  });

  it('passes the MIME type of a single attachment', async () => {
    await share.composeMail({...DRAFT, attachments: [PDF_FILE]});

    expect(Share.shareSingle.mock.calls[0][0].type).toBe('application/pdf');
  });

  it('reports a missing mail account', async () => {
    Share.shareSingle.mockRejectedValue(
      Object.assign(new Error('not available'), {code: 'com.rnshare'}),
    );

    expect(await share.composeMail(DRAFT)).toBe('noMailAccount');
  });

  it('rejects when an attachment cannot be read', async () => {
    Share.shareSingle.mockRejectedValue({code: 'no data'});

    await expect(share.composeMail(DRAFT)).rejects.toEqual({code: 'no data'});
  });
});

describe('composeMail on Android', () => {
  beforeEach(() => setPlatform('android'));

  it('opens the chooser with every recipient and file', async () => {
    expect(await share.composeMail(DRAFT)).toBe('opened');
    expect(Share.open).toHaveBeenCalledWith({
      ...EXPECTED_OPTIONS,
      failOnCancel: false,
    });
  });

  it('reports that no app can take the mail', async () => {
    Share.open.mockRejectedValue(new Error('not_available'));

    expect(await share.composeMail(DRAFT)).toBe('noMailAccount');
  });
});

it('opens the share sheet without treating a cancel as a failure', async () => {
  await share.openShareSheet([PDF_FILE]);

  expect(Share.open).toHaveBeenCalledWith({
    urls: ['file:///cache/reports/A001.pdf'],
    failOnCancel: false,
  });
});
