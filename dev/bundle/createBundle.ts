import {execFile} from 'node:child_process';
import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {ROOT_DIRECTORY} from '../server/paths';
import {getBinaryPath} from '../server/processes';

export type PlatformName = 'ios' | 'android';

export interface Bundle {
  bundlePath: string;
  code: string;
  /** Each module's text, by its POSIX path from the repository root. */
  sources: Map<string, string>;
}

interface BundleOptions {
  platform: PlatformName;
  entryFile: string;
  bundlePath: string;
}

const toRepositoryPath = (filePath: string): string =>
  path.relative(ROOT_DIRECTORY, filePath).split(path.sep).join('/');

/** Runs Metro with the options of a Gradle or Xcode release build. */
export const createBundle = async ({
  platform,
  entryFile,
  bundlePath,
}: BundleOptions): Promise<Bundle> => {
  const outputDirectory = path.dirname(bundlePath);
  const sourceMapPath = `${bundlePath}.map`;
  await mkdir(outputDirectory, {recursive: true});
  await promisify(execFile)(
    getBinaryPath('react-native'),
    [
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entryFile}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
      '--dev=false',
      '--minify=false',
    ],
    // Under Jest, NODE_ENV is "test", which changes what Babel emits.
    {cwd: ROOT_DIRECTORY, env: {...process.env, NODE_ENV: 'production'}},
  );
  const sourceMap: {sources: string[]; sourcesContent: string[]} = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  return {
    bundlePath,
    code: await readFile(bundlePath, 'utf8'),
    sources: new Map(
      sourceMap.sources.map((filePath, index) => [
        toRepositoryPath(filePath),
        sourceMap.sourcesContent[index] ?? '',
      ]),
    ),
  };
};
