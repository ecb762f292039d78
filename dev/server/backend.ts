import type {BackendPorts} from '../backendAddress';
import {createDevApiHandlers} from './devApiHandlers';
import {startDevApiServer} from './devApiServer';
import {startEmulators} from './emulators';
import type {EmulatorOptions} from './emulators';
import {startInbox} from './inbox';
import {assertEmulatorsInstalled, getFreePort} from './prerequisites';
import type {CommandScope} from './runCommand';

export const getFreeBackendPorts = async (): Promise<BackendPorts> => ({
  auth: await getFreePort(),
  firestore: await getFreePort(),
  functions: await getFreePort(),
  smtp: await getFreePort(),
  devApi: await getFreePort(),
});

/** Starts the emulators, the SMTP inbox and the dev API. */
export const startBackend = async (
  scope: CommandScope,
  options: EmulatorOptions,
): Promise<void> => {
  const {ports} = options;
  assertEmulatorsInstalled();
  const messages = await startInbox(scope, ports.smtp);
  await startEmulators(scope, options);
  await startDevApiServer(
    scope,
    ports.devApi,
    createDevApiHandlers(ports, messages),
  );
};
