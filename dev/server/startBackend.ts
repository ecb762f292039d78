/** `npm run backend`: a temporary backend that test runs can attach to. */
import {getLoopbackUrl} from '../backendAddress';
import {getFreeBackendPorts, startBackend} from './backend';
import {runCommand, waitForever} from './runCommand';

runCommand(
  async scope => {
    console.log('Starting the emulators…');
    const ports = await getFreeBackendPorts();
    await startBackend(scope, {ports});
    console.log(`export ROLLSHEET_BACKEND_URL=${getLoopbackUrl(ports.devApi)}`);
    return waitForever();
  },
  {interruptExitCode: 0},
);
