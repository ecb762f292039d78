import {createTestStore} from '../dev/testing/createTestStore';
import {selectPendingInviteToken} from './invite';
import {
  closeInviteScreen,
  receiveInviteLink,
  restorePendingInvite,
} from './inviteThunks';
import {signOut} from './sessionThunks';

const TOKEN = 'a'.repeat(43);

const createStoreWithInvite = async () => {
  const testStore = await createTestStore();
  testStore.store.dispatch(receiveInviteLink(`rollsheet://invite/${TOKEN}`));
  return testStore;
};

it('keeps a received invite across a restart', async () => {
  const {services} = await createStoreWithInvite();
  const {store} = await createTestStore({services});
  await store.dispatch(restorePendingInvite());
  expect(selectPendingInviteToken(store.getState())).toBe(TOKEN);
});

it('dismisses the invite when the user closes its screen', async () => {
  const {store} = await createStoreWithInvite();
  store.dispatch(closeInviteScreen());
  expect(selectPendingInviteToken(store.getState())).toBeNull();
});

it('keeps the invite when a sign-out closes its screen', async () => {
  const {store} = await createStoreWithInvite();
  await store.dispatch(signOut());
  store.dispatch(closeInviteScreen());
  expect(selectPendingInviteToken(store.getState())).toBe(TOKEN);
});
