import {getLoopbackUrl, LOOPBACK_HOST} from '../backendAddress';
import type {BackendPorts} from '../backendAddress';
import {getFreePort} from './prerequisites';
import type {CommandScope} from './runCommand';
import {createViteConfig} from './viteConfig';

/** Serves the preview from source, and reloads it on each edit. */
export const startPreviewDevServer = async (
  scope: CommandScope,
  port: number,
  backendPorts: BackendPorts,
): Promise<void> => {
  const {createServer} = await import('vite');
  const server = await createServer({
    ...createViteConfig('development', backendPorts),
    server: {host: LOOPBACK_HOST, port, strictPort: true},
  });
  scope.addCleanup(() => server.close());
  await server.listen();
};

/** Serves one bundle, which a new browser context loads much faster. Returns its URL. */
export const servePreviewBuild = async (
  scope: CommandScope,
  outputDirectory: string,
  backendPorts: BackendPorts,
): Promise<string> => {
  const {build, mergeConfig, preview} = await import('vite');
  const port = await getFreePort();
  const config = mergeConfig(createViteConfig('production', backendPorts), {
    build: {outDir: outputDirectory, emptyOutDir: false},
    preview: {host: LOOPBACK_HOST, port, strictPort: true},
  });
  await build(config);
  const server = await preview(config);
  scope.addCleanup(() => server.close());
  return getLoopbackUrl(port);
};
