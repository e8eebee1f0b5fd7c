// Lets plain Node scripts require the app's pure modules. Playwright and Jest bring their own way.
const { readFileSync } = require('node:fs');

require.extensions['.ts'] ??= (module, path) => {
  const options = { loader: 'ts', format: 'cjs', sourcefile: path };
  module._compile(require('esbuild').transformSync(readFileSync(path, 'utf8'), options).code, path);
};
