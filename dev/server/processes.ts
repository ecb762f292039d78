import {spawn} from 'node:child_process';
import type {ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream, mkdirSync} from 'node:fs';
import path from 'node:path';
import {BUILD_DIRECTORY, ROOT_DIRECTORY} from './paths';
import {SetupError} from './runCommand';
import type {CommandScope} from './runCommand';

interface ProcessOptions {
  command: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
}

interface ServerOptions extends ProcessOptions {
  name: string;
  /** The output goes to `build/logs/<logName>.log`. */
  logName: string;
  readyPattern: RegExp;
  /** Output that reports a failed start although the process keeps running. */
  failurePattern?: RegExp;
}

const stopOnCleanup = (scope: CommandScope, child: ChildProcess): void =>
  scope.addCleanup(async () => {
    if (child.exitCode === null && child.signalCode === null) {
      child.kill('SIGINT');
      await once(child, 'exit');
    }
  });

/** Resolves when the server is ready; its exit before cleanup aborts the command. */
export const startServerProcess = (
  scope: CommandScope,
  {name, logName, readyPattern, failurePattern, ...options}: ServerOptions,
): Promise<void> => {
  const logPath = path.join(BUILD_DIRECTORY, 'logs', `${logName}.log`);
  mkdirSync(path.dirname(logPath), {recursive: true});
  const log = createWriteStream(logPath);
  const child = spawn(options.command, options.args, {
    cwd: options.cwd ?? ROOT_DIRECTORY,
    env: {...process.env, ...options.env},
    stdio: ['ignore', 'pipe', 'pipe'],
    // In its own process group the child receives one SIGINT, from the cleanup.
    // A second one, from the terminal, makes the Firebase CLI skip its export.
    detached: true,
  });
  stopOnCleanup(scope, child);
  const abortCommand = (cause: string): void =>
    scope.abort(new SetupError(`${name} ${cause}: see ${logPath}`));
  child.on('error', error => abortCommand(`did not start (${error.message})`));
  child.on('exit', exitCode => abortCommand(`exited with code ${exitCode}`));

  return new Promise(resolve => {
    let startupOutput: string | null = '';
    const onOutput = (chunk: Buffer): void => {
      log.write(chunk);
      if (startupOutput === null) {
        return;
      }
      startupOutput += chunk.toString();
      if (failurePattern?.test(startupOutput)) {
        abortCommand('did not start');
      } else if (readyPattern.test(startupOutput)) {
        startupOutput = null;
        resolve();
      }
    };
    child.stdout.on('data', onOutput);
    child.stderr.on('data', onOutput);
  });
};

/** Runs a command with the terminal's output; resolves to true on exit code 0. */
export const runProcess = async (
  scope: CommandScope,
  {command, args, env}: ProcessOptions,
): Promise<boolean> => {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: {...process.env, ...env},
    stdio: 'inherit',
  });
  stopOnCleanup(scope, child);
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
};

export const getBinaryPath = (name: string): string =>
  path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
