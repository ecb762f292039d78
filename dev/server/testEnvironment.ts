import type {BackendPorts} from '../backendAddress';
import {createDevApiClient} from '../devApi';
import {getFreeBackendPorts, startBackend} from './backend';
import {getEmulatorEnvironment} from './emulators';
import {SetupError} from './runCommand';
import type {CommandScope} from './runCommand';

/**
 * Attaches to the backend at `ROLLSHEET_BACKEND_URL` when that is set, and
 * otherwise starts a temporary one on free ports.
 */
export const connectTestBackend = async (
  scope: CommandScope,
  isFirestoreOnly = false,
): Promise<BackendPorts> => {
  const backendUrl = process.env.ROLLSHEET_BACKEND_URL;
  if (backendUrl) {
    return createDevApiClient(backendUrl)
      .getPorts()
      .catch(() => {
        throw new SetupError(
          `No backend answers at ROLLSHEET_BACKEND_URL=${backendUrl}.`,
        );
      });
  }
  console.log('Starting the emulators…');
  const ports = await getFreeBackendPorts();
  await startBackend(scope, {ports, isFirestoreOnly});
  return ports;
};

/** The environment that `getTestBackend` and firebase-admin read. */
export const getTestEnvironment = (
  ports: BackendPorts,
): Record<string, string> => ({
  ...getEmulatorEnvironment(ports),
  ROLLSHEET_TEST_PORTS: JSON.stringify(ports),
});
