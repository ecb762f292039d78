import {buildProjectRows, PROJECT_ID} from '../dev/testing/builders';
import {createTestStore} from '../dev/testing/createTestStore';
import {pickLogo, saveLogo} from './logoThunks';
import {selectProject} from './rowSelectors';
import {readLogo} from './rowThunks';

const FIRST_LOGO = 'AQID';
const SECOND_LOGO = 'BAUG';

const setUpLogo = async () => {
  const {store, services} = await createTestStore({rows: buildProjectRows()});
  await store.dispatch(saveLogo(PROJECT_ID, FIRST_LOGO));
  const getLogoKey = () => selectProject(store.getState(), PROJECT_ID).logoKey;
  const listFiles = () =>
    [...services.mediaStore.entries.values()].map(bytes => Array.from(bytes));
  return {store, services, getLogoKey, listFiles};
};

describe('saveLogo', () => {
  it('puts the file in MediaStore under the project’s logo key', async () => {
    const {services, getLogoKey} = await setUpLogo();

    expect(await services.mediaStore.get(getLogoKey())).toEqual(
      Uint8Array.of(1, 2, 3),
    );
  });

  it('stores a row that can replace a lost file', async () => {
    const {store, services, getLogoKey} = await setUpLogo();
    services.mediaStore.entries.clear();

    expect(await store.dispatch(readLogo(PROJECT_ID, getLogoKey()))).toEqual(
      Uint8Array.of(1, 2, 3),
    );
  });

  it('leaves neither the file nor the row of a replaced logo', async () => {
    const {store, getLogoKey} = await setUpLogo();
    const replacedKey = getLogoKey();

    await store.dispatch(saveLogo(PROJECT_ID, SECOND_LOGO));

    expect(await store.dispatch(readLogo(PROJECT_ID, replacedKey))).toBeNull();
  });

  it('removes the logo', async () => {
    const {store, getLogoKey, listFiles} = await setUpLogo();

    await store.dispatch(saveLogo(PROJECT_ID, null));

    expect([getLogoKey(), listFiles()]).toEqual([null, []]);
  });

  it.each([
    ['mediaStore', 'put'],
    ['storage', 'setMany'],
  ])('keeps the previous logo when %s.%s fails', async (service, method) => {
    const {store, services, getLogoKey, listFiles} = await setUpLogo();
    const previousKey = getLogoKey();
    services[service].faults.failCalls(method);

    await expect(
      store.dispatch(saveLogo(PROJECT_ID, SECOND_LOGO)),
    ).rejects.toThrow();
    services[service].faults.clear();

    expect([getLogoKey(), listFiles()]).toEqual([previousKey, [[1, 2, 3]]]);
  });

  it('succeeds when the replaced file cannot be removed', async () => {
    const {store, services} = await setUpLogo();
    services.mediaStore.faults.failCalls('remove');

    await expect(
      store.dispatch(saveLogo(PROJECT_ID, SECOND_LOGO)),
    ).resolves.toBeUndefined();
  });
});

describe('pickLogo', () => {
  it('reports bytes that are not an image as unreadable', async () => {
    const {store, services} = await createTestStore();
    services.imagePicker.result = {
      status: 'picked',
      bytes: Uint8Array.of(1, 2),
    };

    expect(await store.dispatch(pickLogo())).toEqual({status: 'unreadable'});
  });
});
