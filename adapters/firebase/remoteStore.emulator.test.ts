import times from 'lodash/times';
import {buildProject, buildTake} from '../../dev/testing/builders';
import {ServerError} from '../../domain/serverApi';
import {setUpSuite} from '../../functions/src/testing/setUpSuite';
import {
  addMember,
  fetchProject,
  fetchRows,
  seedProject,
  seedRows,
} from '../../functions/src/testing/testProjects';
import {createSubscriber} from '../../functions/src/testing/testUsers';
import {RequestDeniedError} from '../../services/RemoteStore';

setUpSuite();

let owner;
let projectId;
beforeEach(async () => {
  owner = await createSubscriber();
  projectId = await seedProject(owner.id);
});
afterEach(() => jest.restoreAllMocks());

const buildTakeRow = (overrides = {}) => ({
  table: 'takes',
  row: buildTake({projectId, ownerId: owner.id, ...overrides}),
});

const getTakesQuery = (minSyncedAt = 0) => ({
  projectId,
  table: 'takes',
  minSyncedAt,
});

describe('writeRows', () => {
  test('stores a row that reads back unchanged', async () => {
    const take = buildTakeRow({focusM: 1.98, flags: ['mos'], notes: 'Tail ⅓'});

    await owner.remoteStore.writeRows([take]);

    expect(await owner.remoteStore.fetchVersion(take)).toEqual(take.row);
  });

  test('accepts a batch of 100 rows', async () => {
    await owner.remoteStore.writeRows(times(100, () => buildTakeRow()));

    expect(await fetchRows(projectId, 'takes')).toHaveLength(100);
  });

  test('rejects offline and keeps no queue of its own', async () => {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new TypeError('Network request failed'));
    await expect(owner.remoteStore.writeRows([buildTakeRow()])).rejects.toThrow(
      ServerError,
    );
    fetchSpy.mockRestore();

    await owner.remoteStore.writeRows([buildTakeRow({id: 'online'})]);

    expect(await fetchRows(projectId, 'takes')).toMatchObject([{id: 'online'}]);
  });

  test.each([
    ['stale', {id: 'stored', updatedAt: 1}],
    ['invalid', {iso: 1}],
    ['unauthorised', {ownerId: 'user-2'}],
  ])('is denied as a whole for one %s row', async (_name, overrides) => {
    await owner.remoteStore.writeRows([buildTakeRow({id: 'stored'})]);

    await expect(
      owner.remoteStore.writeRows([buildTakeRow(), buildTakeRow(overrides)]),
    ).rejects.toThrow(RequestDeniedError);

    expect(await fetchRows(projectId, 'takes')).toHaveLength(1);
  });

  test("leaves out a project's membership", async () => {
    const member = await addMember(owner, projectId, 'write');
    const row = buildProject({id: projectId, ownerId: owner.id, name: 'New'});

    await owner.remoteStore.writeRows([{table: 'projects', row}]);

    expect(await fetchProject(projectId)).toMatchObject({
      name: 'New',
      writerIds: [member.id],
    });
  });
});

describe('fetchRows', () => {
  test('pages through rows that share one syncedAt', async () => {
    await seedRows({takes: times(250, () => buildTakeRow().row)});

    const firstPage = await owner.remoteStore.fetchRows(getTakesQuery());
    const secondPage = await firstPage.next.fetchPage();

    const documents = [...firstPage.documents, ...secondPage.documents];
    expect(new Set(documents.map(({id}) => id)).size).toBe(250);
    expect(secondPage.next).toBeNull();
    expect(await owner.remoteStore.countRows(getTakesQuery())).toBe(250);
  });

  test('leaves out rows before minSyncedAt', async () => {
    await seedRows({takes: [buildTakeRow().row]});

    const page = await owner.remoteStore.fetchRows(
      getTakesQuery(Date.now() + 1000),
    );

    expect(page.documents).toEqual([]);
  });
});

describe('fetchProjects', () => {
  test('lists owned and shared projects', async () => {
    const member = await addMember(owner, projectId, 'read');
    const ownedId = await seedProject(member.id);

    const projects = await member.remoteStore.fetchProjects(member.id);

    expect(projects.map(({id}) => id)).toEqual([ownedId, projectId]);
  });

  test('is denied after sign-out, not empty', async () => {
    await owner.auth.signOut();

    await expect(owner.remoteStore.fetchProjects(owner.id)).rejects.toThrow(
      RequestDeniedError,
    );
  });

  test('rejects offline, not empty', async () => {
    jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new TypeError('Network request failed'));

    await expect(owner.remoteStore.fetchProjects(owner.id)).rejects.toThrow(
      ServerError,
    );
  });
});

describe('subscriptions', () => {
  test('emit a row that is written after a reconnect', async () => {
    const take = buildTakeRow();
    const documents = new Promise((resolve, reject) =>
      owner.remoteStore.subscribeToRows(getTakesQuery(), resolve, reject),
    );

    await owner.remoteStore.reconnect();
    await owner.remoteStore.writeRows([take]);

    expect(await documents).toEqual([take.row]);
  });

  test('are denied for a project that has not been pushed', async () => {
    const error = await new Promise((resolve, reject) =>
      owner.remoteStore.subscribeToProject('unpushed', reject, resolve),
    );

    expect(error.code).toBe('permission-denied');
  });
});

test('fetchRollTakes returns the takes of that roll only', async () => {
  const take = buildTakeRow({rollId: 'roll-2'});
  await owner.remoteStore.writeRows([buildTakeRow(), take]);

  expect(await owner.remoteStore.fetchRollTakes(projectId, 'roll-2')).toEqual([
    take.row,
  ]);
});
