import {createFakeCustomToken} from '../dev/fakes/fakeServer';
import {
  buildProject,
  buildProjectRows,
  PROJECT_ID,
  TEST_USER,
} from '../dev/testing/builders';
import {createTestStore} from '../dev/testing/createTestStore';
import {
  connectDevice,
  createSharedServer,
  PARTICIPANT,
} from '../dev/testing/sync/syncScenario';
import {deleteAccount, signInWithCode} from './accountThunks';
import {readLogo} from './rowThunks';
import {selectUser} from './session';
import {completeSignIn, signOut} from './sessionThunks';
import {syncNow} from './syncThunks';

const OTHER_USER = {id: 'other-user', email: 'other@example.com'};

const createStoreWithProject = async () => {
  const logoFiles = [{...buildProject(), id: 'logo', jpegBase64: 'AQID'}];
  const device = await createTestStore({rows: buildProjectRows({logoFiles})});
  await device.store.dispatch(readLogo(PROJECT_ID, 'logo'));
  return device;
};

const hasStoredData = ({storage}, user) =>
  [...storage.entries.keys()].some(key => key.includes(`/${user.id}/`));

describe('deleteAccount', () => {
  it('keeps the data on the device while the deletion is unconfirmed', async () => {
    const {store, services} = await createStoreWithProject();
    services.serverFunctions.faults.failNextCall('deleteAccount');

    await expect(store.dispatch(deleteAccount())).rejects.toThrow('Injected');

    expect(hasStoredData(services, TEST_USER)).toBe(true);
  });

  it('shows no removal notice when a sync runs before the response', async () => {
    const server = createSharedServer();
    const {store, services} = await connectDevice(server, PARTICIPANT);
    services.serverFunctions.handlers.deleteAccount = async () => {
      server.setAccess(PROJECT_ID, PARTICIPANT.id, 'none');
      await store.dispatch(syncNow());
      return {};
    };

    await store.dispatch(deleteAccount());

    expect(services.notices.shownNotices).toEqual([]);
  });

  describe('when another user signs in before the response', () => {
    const switchUserDuringDeletion = async () => {
      const {store, services} = await createStoreWithProject();
      services.serverFunctions.handlers.deleteAccount = async () => {
        await store.dispatch(signOut());
        await store.dispatch(completeSignIn(createFakeCustomToken(OTHER_USER)));
        return {};
      };
      await store.dispatch(deleteAccount());
      return {store, services};
    };

    it("removes the deleted account's logo files", async () => {
      const {services} = await switchUserDuringDeletion();
      expect(services.mediaStore.entries.size).toBe(0);
    });

    it('leaves that user signed in', async () => {
      const {store} = await switchUserDuringDeletion();
      expect(selectUser(store.getState())).toEqual(OTHER_USER);
    });

    it('erases the data of the deleted account', async () => {
      const {services} = await switchUserDuringDeletion();
      expect(hasStoredData(services, TEST_USER)).toBe(false);
    });
  });
});

describe('signing in again', () => {
  const signInAgainAs = async user => {
    const {store, services} = await createStoreWithProject();
    services.serverFunctions.handlers.verifyCode = () => ({
      customToken: createFakeCustomToken(user),
    });
    await store.dispatch(signInWithCode(user.email, '042917'));
    return services;
  };

  it('keeps the data of the same account', async () => {
    const services = await signInAgainAs(TEST_USER);
    expect(hasStoredData(services, TEST_USER)).toBe(true);
  });

  it('erases the data of an account that was deleted meanwhile', async () => {
    const services = await signInAgainAs({...TEST_USER, id: 'new-account'});
    expect(hasStoredData(services, TEST_USER)).toBe(false);
  });
});
