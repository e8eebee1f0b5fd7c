const { createHash } = require('node:crypto');
const { transformSync, version } = require('esbuild');

const OPTIONS = {
  loader: 'tsx',
  jsx: 'automatic',
  format: 'cjs',
  sourcemap: 'inline',
  supported: { 'dynamic-import': false },
};

/** Many times quicker than Babel, for code that needs none of its plugins. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      ...OPTIONS,
      sourcefile,
      ...(sourcefile.endsWith('.ts') && { loader: 'ts' }),
    }),
  getCacheKey: (source, path) =>
    createHash('sha1')
      .update([version, JSON.stringify(OPTIONS), path, source].join())
      .digest('hex'),
};
