import {getLoopbackUrl} from '../backendAddress';
import type {BackendPorts} from '../backendAddress';
import {createDevApiClient} from '../devApi';
import type {DevApi} from '../devApi';

export interface TestBackend {
  ports: BackendPorts;
  devApi: DevApi;
}

/** The backend of the current test run. Suites share it, so each uses unique ids. */
export const getTestBackend = (): TestBackend => {
  const portsJson = process.env.ROLLSHEET_TEST_PORTS;
  if (!portsJson) {
    throw new Error(
      'ROLLSHEET_TEST_PORTS is not set: run this suite through its npm script',
    );
  }
  const ports: BackendPorts = JSON.parse(portsJson);
  return {ports, devApi: createDevApiClient(getLoopbackUrl(ports.devApi))};
};
