import {parseReleaseConfig} from './releaseConfig';

const firebase = {apiKey: 'key', projectId: 'rollsheet-prod', appId: '1:2:3'};
const config = {firebase, functionsRegion: 'europe-west1', sentryDsn: ''};

it('accepts a complete config with no Sentry DSN', () => {
  expect(parseReleaseConfig(config)).toEqual(config);
});

it('accepts a Sentry DSN', () => {
  const sentryDsn = 'https://abc123@o1.ingest.example.com/42';

  expect(parseReleaseConfig({...config, sentryDsn}).sentryDsn).toBe(sentryDsn);
});

it('trims pasted values', () => {
  const pasted = {...config, firebase: {...firebase, apiKey: ' key\n'}};

  expect(parseReleaseConfig(pasted).firebase.apiKey).toBe('key');
});

it('names every empty key', () => {
  const unfilled = {...config, firebase: {...firebase, apiKey: '', appId: ''}};

  expect(() => parseReleaseConfig(unfilled)).toThrow(
    'config/release.json is not ready for a release build: firebase.apiKey is a required field; firebase.appId is a required field.',
  );
});

it('rejects an emulator project', () => {
  const demo = {...config, firebase: {...firebase, projectId: 'demo-app'}};

  expect(() => parseReleaseConfig(demo)).toThrow(
    'firebase.projectId must not be an emulator project',
  );
});

it('rejects a DSN that is not a URL', () => {
  expect(() => parseReleaseConfig({...config, sentryDsn: 'abc'})).toThrow(
    'sentryDsn must be a valid URL',
  );
});
