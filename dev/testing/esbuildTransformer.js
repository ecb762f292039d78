const {transformSync} = require('esbuild');

/** A Jest transformer for the Node suites, which need none of React Native's Babel preset. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('.tsx') ? 'tsx' : 'ts',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      sourcemap: true,
    }),
};
