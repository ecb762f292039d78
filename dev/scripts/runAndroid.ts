/** `npm run android`: installs a debug build that can reach the emulators. */
import {DEV_PORTS} from '../backendAddress';
import {getBinaryPath, runProcess} from '../server/processes';
import {runCommand, SetupError} from '../server/runCommand';

/** A USB device reaches the computer's loopback only through `adb reverse`. */
const REVERSED_PORTS = [
  DEV_PORTS.auth,
  DEV_PORTS.firestore,
  DEV_PORTS.functions,
  DEV_PORTS.devApi,
];

runCommand(
  async scope => {
    // This also boots a virtual device if needed and reverses Metro's port.
    const isInstalled = await runProcess(scope, {
      command: getBinaryPath('react-native'),
      args: ['run-android', '--no-packager', ...process.argv.slice(2)],
    });
    if (!isInstalled) {
      return 1;
    }
    for (const port of REVERSED_PORTS) {
      const args = ['reverse', `tcp:${port}`, `tcp:${port}`];
      if (!(await runProcess(scope, {command: 'adb', args}))) {
        throw new SetupError(
          `adb reverse failed for port ${port}: with several devices, set ANDROID_SERIAL.`,
        );
      }
    }
    return 0;
  },
  {interruptExitCode: 130},
);
