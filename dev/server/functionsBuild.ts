import {existsSync} from 'node:fs';
import {copyFile, symlink, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {context} from 'esbuild';
import {getBuildOptions} from '../../functions/buildOptions';
import {
  EMULATOR_PROJECT_ID,
  getLoopbackUrl,
  LOOPBACK_HOST,
} from '../backendAddress';
import type {BackendPorts} from '../backendAddress';
import {ROOT_DIRECTORY} from './paths';
import type {CommandScope} from './runCommand';

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');

/** Constant, so that a backup in the dev data decrypts after a restart. */
const EMULATOR_BACKUP_KEY = Buffer.alloc(32, 'emulator').toString('base64');

const writeEnvFile = (
  filePath: string,
  values: Record<string, string | number>,
): Promise<void> =>
  writeFile(
    filePath,
    Object.entries(values)
      .map(([name, value]) => `${name}="${value}"\n`)
      .join(''),
  );

/** Writes the functions package for one emulator, and rebuilds it on each edit. */
export const buildFunctions = async (
  scope: CommandScope,
  outputDirectory: string,
  ports: BackendPorts,
): Promise<void> => {
  const build = await context({
    ...getBuildOptions('emulator'),
    outfile: path.join(outputDirectory, 'lib/index.js'),
  });
  scope.addCleanup(() => build.dispose());
  await build.rebuild();
  await build.watch();

  await copyFile(
    path.join(SOURCE_DIRECTORY, 'package.json'),
    path.join(outputDirectory, 'package.json'),
  );
  // npm installs here the versions that it cannot hoist to the root.
  const modulesDirectory = path.join(SOURCE_DIRECTORY, 'node_modules');
  if (existsSync(modulesDirectory)) {
    await symlink(modulesDirectory, path.join(outputDirectory, 'node_modules'));
  }
  await writeEnvFile(path.join(outputDirectory, '.env.local'), {
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: ports.smtp,
    SMTP_SECURITY: 'none',
    SMTP_USER: '',
    MAIL_FROM: 'Rollsheet <no-reply@example.com>',
    INVITE_PAGE_URL: `${getLoopbackUrl(ports.functions)}/${EMULATOR_PROJECT_ID}/us-central1/invite`,
  });
  // The emulator calls Secret Manager for a secret that this file lacks.
  await writeEnvFile(path.join(outputDirectory, '.secret.local'), {
    SMTP_PASSWORD: 'unused',
    BACKUP_KEY: EMULATOR_BACKUP_KEY,
  });
};
