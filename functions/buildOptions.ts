import path from 'node:path';
import type {BuildOptions} from 'esbuild';

/**
 * The emulator's function discovery process inherits no environment, and
 * without this variable firebase-admin probes the cloud metadata server.
 */
const EMULATOR_BANNER = "process.env.METADATA_SERVER_DETECTION = 'none';";

export const getBuildOptions = (
  target: 'deployment' | 'emulator',
): BuildOptions => ({
  entryPoints: [path.join(__dirname, 'src/index.ts')],
  outfile: path.join(__dirname, 'lib/index.js'),
  bundle: true,
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  // Cloud Build installs these from package.json. `domain/` and the libraries
  // that it imports are outside the uploaded directory, so they are bundled.
  external: ['bcryptjs', 'firebase-admin', 'firebase-functions', 'nodemailer'],
  banner: target === 'emulator' ? {js: EMULATOR_BANNER} : {},
  logLevel: 'warning',
});
