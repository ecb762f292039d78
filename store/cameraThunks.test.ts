import {
  buildCamera,
  buildProjectRows,
  buildRoll,
  buildTake,
  CAMERA_ID,
  PROJECT_ID,
} from '../dev/testing/builders';
import {createTestStore} from '../dev/testing/createTestStore';
import {findRollsShotOnPreviousBody, saveCamera} from './cameraThunks';
import {selectRollGroups} from './rowSelectors';

const NEW_BODY = {letter: 'A', model: null, serial: 'new'};

/** A001 was shot on an earlier body, A002 has a take and A003 is still empty. */
const setUpCamera = async () => {
  const {store} = await createTestStore({
    rows: buildProjectRows({
      cameras: [buildCamera({serial: 'present'})],
      rolls: [
        buildRoll({
          id: 'a1',
          code: 'A001',
          cameraSerial: 'earlier',
          status: 'closed',
        }),
        buildRoll({id: 'a2', code: 'A002', cameraSerial: 'present'}),
        buildRoll({id: 'a3', code: 'A003', cameraSerial: 'present'}),
      ],
      takes: [buildTake({rollId: 'a2'})],
    }),
  });
  const getRollSerials = () =>
    selectRollGroups(store.getState(), PROJECT_ID).live.map(
      ({row}) => row.cameraSerial,
    );
  return {store, getRollSerials};
};

describe('saveCamera', () => {
  it('applies a correction to the rolls of the same body only', async () => {
    const {store, getRollSerials} = await setUpCamera();

    await store.dispatch(
      saveCamera(PROJECT_ID, CAMERA_ID, NEW_BODY, 'correction'),
    );

    expect(getRollSerials()).toEqual(['earlier', 'new', 'new']);
  });

  it('applies a swap to an empty open roll only', async () => {
    const {store, getRollSerials} = await setUpCamera();

    await store.dispatch(saveCamera(PROJECT_ID, CAMERA_ID, NEW_BODY, 'swap'));

    expect(getRollSerials()).toEqual(['earlier', 'present', 'new']);
  });
});

describe('findRollsShotOnPreviousBody', () => {
  it('finds the rolls that only a correction would change', async () => {
    const {store} = await setUpCamera();

    const rolls = await store.dispatch(
      findRollsShotOnPreviousBody(PROJECT_ID, CAMERA_ID, NEW_BODY),
    );

    expect(rolls.map(({code}) => code)).toEqual(['A002']);
  });

  it('finds none when only the letter changes', async () => {
    const {store} = await setUpCamera();
    const fields = {letter: 'C', model: null, serial: 'present'};

    const rolls = await store.dispatch(
      findRollsShotOnPreviousBody(PROJECT_ID, CAMERA_ID, fields),
    );

    expect(rolls).toEqual([]);
  });
});
