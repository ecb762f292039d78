import {createFakeServices} from '../dev/fakes/createFakeServices';
import {
  buildLogState,
  buildProjectRows,
  buildRoll,
  PROJECT_ID,
  ROLL_ID,
} from '../dev/testing/builders';
import {createTestStore} from '../dev/testing/createTestStore';
import {selectRollGroups} from './rowSelectors';
import {commitChanges} from './rowThunks';
import {selectSessionStatus} from './session';
import {closeSession, restoreSession} from './sessionThunks';
import {createStore} from './store';

const getRollCodes = state =>
  selectRollGroups(state, PROJECT_ID).live.map(({key}) => key);

/** Restarts a device that is on roll A002, and calls `onSignedIn` as its tabs appear. */
const restartDevice = async onSignedIn => {
  const device = await createTestStore({
    rows: buildProjectRows({
      rolls: [
        buildRoll({id: 'earlier', code: 'A001', status: 'closed'}),
        buildRoll({id: ROLL_ID, code: 'A002'}),
      ],
    }),
    logState: buildLogState(),
  });
  await device.store.dispatch(closeSession());
  const {storage, secureStorage} = device.services;
  const store = createStore(createFakeServices({storage, secureStorage}));
  const unsubscribe = store.subscribe(() => {
    if (selectSessionStatus(store.getState()) === 'signedIn') {
      unsubscribe();
      onSignedIn(store);
    }
  });
  await store.dispatch(restoreSession());
  await store.dispatch(closeSession());
};

test('shows the first screen with only the current rolls decrypted', async () => {
  let rollCodes;

  await restartDevice(store => {
    rollCodes = getRollCodes(store.getState());
  });

  expect(rollCodes).toEqual(['A002']);
});

test('builds the earliest possible commit on every roll', async () => {
  let rollCodes;

  await restartDevice(store =>
    store.dispatch(
      commitChanges(PROJECT_ID, state => {
        rollCodes = getRollCodes(state);
        return {};
      }),
    ),
  );

  expect(rollCodes).toEqual(['A001', 'A002']);
});
