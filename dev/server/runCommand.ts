import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import path from 'node:path';

/** A failure that the developer can fix; printed as one line, without a stack. */
export class SetupError extends Error {}

/** The resources of one command, released in reverse order when it ends. */
export interface CommandScope {
  addCleanup(cleanup: () => Promise<unknown> | void): void;
  createTemporaryDirectory(parentDirectory: string): Promise<string>;
  /** Ends the command, after a process that it needs has exited. */
  abort(error: Error): void;
}

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/**
 * Runs `main` until it resolves to an exit code, fails or is interrupted by a
 * signal, then runs every cleanup and exits.
 */
export const runCommand = (
  main: (scope: CommandScope) => Promise<number>,
  {interruptExitCode}: {interruptExitCode: number},
): void => {
  const cleanups: (() => Promise<unknown> | void)[] = [];
  let isStopping = false;

  const stopCommand = async (exitCode: number): Promise<void> => {
    if (isStopping) {
      return;
    }
    isStopping = true;
    // `main` can still add cleanups while an interrupted start-up unwinds.
    while (cleanups.length > 0) {
      await Promise.resolve().then(cleanups.pop()).catch(console.error);
    }
    process.exit(exitCode);
  };

  const abort = (error: unknown): void => {
    if (!isStopping) {
      console.error(error instanceof SetupError ? error.message : error);
      void stopCommand(1);
    }
  };

  STOP_SIGNALS.forEach(signal =>
    process.on(signal, () => stopCommand(interruptExitCode)),
  );
  process.on('uncaughtException', abort);
  main({
    abort,
    addCleanup: cleanup => cleanups.push(cleanup),
    async createTemporaryDirectory(parentDirectory) {
      await mkdir(parentDirectory, {recursive: true});
      const directory = await mkdtemp(path.join(parentDirectory, 'rollsheet-'));
      cleanups.push(() => rm(directory, {recursive: true, force: true}));
      return directory;
    },
  }).then(stopCommand, abort);
};

/** Keeps a command running until a signal stops it. */
export const waitForever = (): Promise<never> => new Promise(() => undefined);
