import getPort from 'get-port';
import which from 'which';
import {LOOPBACK_HOST} from '../backendAddress';
import {SetupError} from './runCommand';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const findCommand = (commands: string[], failureMessage: string): string => {
  const commandPath = commands
    .map(command => which.sync(command, {nothrow: true}))
    .find(candidate => candidate !== null);
  if (!commandPath) {
    throw new SetupError(failureMessage);
  }
  return commandPath;
};

export const assertEmulatorsInstalled = (): void => {
  findCommand(
    ['firebase'],
    'The Firebase CLI is not on PATH: install it with "npm install --global firebase-tools".',
  );
  findCommand(
    ['java'],
    'Java is not on PATH: the Firestore emulator needs a JDK.',
  );
};

export const assertPopplerInstalled = (): void => {
  findCommand(
    ['pdftotext'],
    'Poppler is not on PATH: the tests read PDF files with pdftotext and pdftoppm.',
  );
};

export const findChromium = (): string =>
  findCommand(
    process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS,
    'Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its executable.',
  );

export const getFreePort = (preferredPort?: number): Promise<number> =>
  getPort({host: LOOPBACK_HOST, port: preferredPort});

export const assertPortsFree = async (
  portsByName: Record<string, number>,
): Promise<void> => {
  for (const [name, port] of Object.entries(portsByName)) {
    if ((await getFreePort(port)) !== port) {
      throw new SetupError(
        `Port ${port} (${name}) is in use: stop the program that listens on it.`,
      );
    }
  }
};
