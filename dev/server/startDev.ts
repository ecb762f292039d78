/** `npm run dev`: the backend, Metro and the browser preview, on loopback. */
import {setTimeout as delay} from 'node:timers/promises';
import {DEV_PORTS, getLoopbackUrl, LOOPBACK_HOST} from '../backendAddress';
import {startBackend} from './backend';
import {DEV_DATA_DIRECTORY} from './paths';
import {assertEmulatorsInstalled, assertPortsFree} from './prerequisites';
import {startPreviewDevServer} from './previewServer';
import {getBinaryPath, startServerProcess} from './processes';
import {runCommand, waitForever} from './runCommand';
import type {CommandScope} from './runCommand';

const isMetroListening = (): Promise<boolean> =>
  fetch(`${getLoopbackUrl(DEV_PORTS.metro)}/status`).then(
    response => response.ok,
    () => false,
  );

const startMetro = async (scope: CommandScope): Promise<void> => {
  await startServerProcess(scope, {
    name: 'Metro',
    logName: 'metro',
    command: getBinaryPath('react-native'),
    args: [
      'start',
      `--host=${LOOPBACK_HOST}`,
      `--port=${DEV_PORTS.metro}`,
      '--no-interactive',
    ],
    readyPattern: /Welcome to Metro/,
  });
  // Without a terminal, Metro prints nothing when it starts to listen.
  while (!(await isMetroListening())) {
    await delay(200);
  }
};

runCommand(
  async scope => {
    assertEmulatorsInstalled();
    await assertPortsFree(DEV_PORTS);
    console.log('Starting the emulators, Metro and the preview…');
    await Promise.all([
      startBackend(scope, {
        ports: DEV_PORTS,
        dataDirectory: DEV_DATA_DIRECTORY,
      }),
      startMetro(scope),
      startPreviewDevServer(scope, DEV_PORTS.preview, DEV_PORTS),
    ]);
    console.log(`
Rollsheet is ready.

  Preview    ${getLoopbackUrl(DEV_PORTS.preview)}  (app, inbox, test logins)
  Metro      ${getLoopbackUrl(DEV_PORTS.metro)}
  Auth       ${getLoopbackUrl(DEV_PORTS.auth)}
  Firestore  ${getLoopbackUrl(DEV_PORTS.firestore)}
  Functions  ${getLoopbackUrl(DEV_PORTS.functions)}
  SMTP       ${LOOPBACK_HOST}:${DEV_PORTS.smtp}

Logs are in build/logs/. Ctrl-C saves the data and stops everything.`);
    scope.addCleanup(() => console.log('\nSaving the data and stopping…'));
    return waitForever();
  },
  {interruptExitCode: 0},
);
