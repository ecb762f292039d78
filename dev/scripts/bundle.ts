/** `npm run bundle`: builds, checks and compiles both release bundles. */
import {stat} from 'node:fs/promises';
import path from 'node:path';
import {createBundle} from '../bundle/createBundle';
import type {PlatformName} from '../bundle/createBundle';
import {findDevContent} from '../bundle/findDevContent';
import {checkLicences} from '../bundle/licences';
import {BUILD_DIRECTORY, ROOT_DIRECTORY} from '../server/paths';
import {runProcess} from '../server/processes';
import {runCommand, SetupError} from '../server/runCommand';
import type {CommandScope} from '../server/runCommand';
import type {Bundle} from '../bundle/createBundle';

const BUNDLE_NAMES: Record<PlatformName, string> = {
  ios: 'main.jsbundle',
  android: 'index.android.bundle',
};

const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const describeFile = async (filePath: string): Promise<string> => {
  const megabytes = (await stat(filePath)).size / 1e6;
  return `${path.relative(ROOT_DIRECTORY, filePath)}  ${megabytes.toFixed(1)} MB`;
};

const buildRelease = async (
  scope: CommandScope,
  platform: PlatformName,
): Promise<Bundle> => {
  const bundlePath = path.join(
    BUILD_DIRECTORY,
    platform,
    BUNDLE_NAMES[platform],
  );
  const bytecodePath = `${bundlePath}.hbc`;
  const bundle = await createBundle({
    platform,
    entryFile: 'index.js',
    bundlePath,
  });
  const devContent = findDevContent(bundle);
  if (devContent.length > 0) {
    throw new SetupError(
      `The ${platform} release bundle contains ${devContent.join(', ')}.`,
    );
  }
  const isCompiled = await runProcess(scope, {
    command: HERMESC_PATH,
    args: ['-O', '-w', '-emit-binary', '-output-source-map'].concat(
      ['-out', bytecodePath],
      bundlePath,
    ),
  });
  if (!isCompiled) {
    throw new SetupError(`hermesc did not compile ${bundlePath}.`);
  }
  console.log(await describeFile(bundlePath));
  console.log(await describeFile(bytecodePath));
  return bundle;
};

runCommand(
  async scope => {
    const bundles = [
      await buildRelease(scope, 'ios'),
      await buildRelease(scope, 'android'),
    ];
    await checkLicences(bundles, {
      shouldUpdate: process.argv.includes('--update-licences'),
    });
    return 0;
  },
  {interruptExitCode: 130},
);
