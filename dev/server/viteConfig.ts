import path from 'node:path';
import type {InlineConfig} from 'vite';
import type {BackendPorts} from '../backendAddress';
import {BUILD_DIRECTORY, ROOT_DIRECTORY} from './paths';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');

/** Libraries ship their react-native-web code in `.web.js` files. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const LIBRARY_OPTIONS = {
  // react-native-ui-lib ships JSX in `.js` files and re-exports types as values.
  moduleTypes: {'.js': 'jsx'},
  shimMissingExports: true,
} as const;

export const createViteConfig = (
  mode: 'development' | 'production',
  backendPorts: BackendPorts,
): InlineConfig => ({
  configFile: false,
  mode,
  root: PREVIEW_DIRECTORY,
  publicDir: path.join(ROOT_DIRECTORY, 'assets/fonts'),
  // Metro watches node_modules, and exits when Vite renames a directory there.
  cacheDir: path.join(BUILD_DIRECTORY, 'vite-cache'),
  logLevel: 'error',
  clearScreen: false,
  define: {
    global: 'globalThis',
    __DEV__: mode === 'development',
    'process.env': {NODE_ENV: mode},
    BACKEND_PORTS: backendPorts,
  },
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  oxc: {jsx: {runtime: 'automatic'}},
  optimizeDeps: {
    rolldownOptions: {...LIBRARY_OPTIONS, resolve: {extensions: EXTENSIONS}},
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      ...LIBRARY_OPTIONS,
      input: ['index.html', 'app.html'].map(name =>
        path.join(PREVIEW_DIRECTORY, name),
      ),
    },
  },
});
