import {buildTake, PROJECT_ID} from '../dev/testing/builders';
import {
  connectDevice,
  createSharedServer,
  PARTICIPANT,
} from '../dev/testing/sync/syncScenario';
import {selectProjects} from './rowSelectors';
import {leaveProject} from './sharingThunks';

const connectParticipant = async () => {
  const server = createSharedServer();
  const device = await connectDevice(server, PARTICIPANT);
  device.services.serverFunctions.handlers.leaveProject = jest.fn(() => {
    server.setAccess(PROJECT_ID, PARTICIPANT.id, 'none');
    return {};
  });
  return device;
};

describe('leaveProject', () => {
  it('purges the project from the device', async () => {
    const {store} = await connectParticipant();
    await store.dispatch(leaveProject(PROJECT_ID));
    expect(selectProjects(store.getState())).toEqual([]);
  });

  it('is not reported as a removal', async () => {
    const {store, services} = await connectParticipant();
    await store.dispatch(leaveProject(PROJECT_ID));
    expect(services.notices.shownNotices).toEqual([]);
  });

  it('keeps the membership while a take cannot be pushed', async () => {
    const device = await connectParticipant();
    device.link.setReachable(false);
    await device.writeTakes(buildTake());

    await expect(
      device.store.dispatch(leaveProject(PROJECT_ID)),
    ).rejects.toMatchObject({reason: 'unreachable'});

    const {handlers} = device.services.serverFunctions;
    expect(handlers.leaveProject).not.toHaveBeenCalled();
  });
});
