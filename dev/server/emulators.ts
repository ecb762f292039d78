import {existsSync} from 'node:fs';
import {rename, rm, writeFile} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import firebaseConfig from '../../firebase.json';
import {EMULATOR_PROJECT_ID, LOOPBACK_HOST} from '../backendAddress';
import type {BackendPorts} from '../backendAddress';
import {buildFunctions} from './functionsBuild';
import {BUILD_DIRECTORY, ROOT_DIRECTORY} from './paths';
import {getFreePort} from './prerequisites';
import {startServerProcess} from './processes';
import type {CommandScope} from './runCommand';

export interface EmulatorOptions {
  ports: BackendPorts;
  /** Imported at start and exported at exit; without it no data is kept. */
  dataDirectory?: string;
  isFirestoreOnly?: boolean;
}

/** The variables that point firebase-admin and the rules tests at the emulators. */
export const getEmulatorEnvironment = (
  ports: BackendPorts,
): Record<string, string> => ({
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});

/** `firebase.json` with this run's ports, so that several runs can coexist. */
const createConfig = async (ports: BackendPorts): Promise<object> => {
  const getAddress = async (port?: number) => ({
    host: LOOPBACK_HOST,
    port: port ?? (await getFreePort()),
  });
  return {
    firestore: {
      rules: path.join(ROOT_DIRECTORY, firebaseConfig.firestore.rules),
    },
    functions: {source: 'functions'},
    emulators: {
      ...firebaseConfig.emulators,
      auth: await getAddress(ports.auth),
      functions: await getAddress(ports.functions),
      firestore: {
        ...(await getAddress(ports.firestore)),
        websocketPort: await getFreePort(),
      },
      hub: await getAddress(),
      logging: await getAddress(),
      eventarc: await getAddress(),
      tasks: await getAddress(),
    },
  };
};

export const startEmulators = async (
  scope: CommandScope,
  {ports, dataDirectory, isFirestoreOnly = false}: EmulatorOptions,
): Promise<void> => {
  // Inside the repository, so that the functions resolve its node_modules.
  const projectDirectory =
    await scope.createTemporaryDirectory(BUILD_DIRECTORY);
  await buildFunctions(scope, path.join(projectDirectory, 'functions'), ports);
  await writeFile(
    path.join(projectDirectory, 'firebase.json'),
    JSON.stringify(await createConfig(ports)),
  );
  const exportDirectory = path.join(projectDirectory, 'export');
  let isReady = false;
  scope.addCleanup(async () => {
    // The export of an interrupted start lacks the emulators that were not up yet.
    if (dataDirectory && isReady && existsSync(exportDirectory)) {
      await rm(dataDirectory, {recursive: true, force: true});
      await rename(exportDirectory, dataDirectory);
    }
  });
  await startServerProcess(scope, {
    name: 'The Firebase emulator suite',
    logName: dataDirectory ? 'emulators' : 'test-emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      `--project=${EMULATOR_PROJECT_ID}`,
      `--only=${isFirestoreOnly ? 'firestore' : 'auth,firestore,functions'}`,
      ...(dataDirectory ? [`--export-on-exit=${exportDirectory}`] : []),
      ...(dataDirectory && existsSync(dataDirectory)
        ? [`--import=${dataDirectory}`]
        : []),
    ],
    cwd: projectDirectory,
    env: {
      // The CLI finds its hub through a file here, named after the project.
      TMPDIR: await scope.createTemporaryDirectory(os.tmpdir()),
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
    },
    readyPattern: /All emulators ready/,
    failurePattern: /Failed to load function definition/,
  });
  isReady = true;
};
