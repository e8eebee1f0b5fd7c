const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const babelJest = require('babel-jest').default;
const esbuild = require('./esbuildTransform');

const SETTINGS = ['babel.config.js', 'package.json', __filename].map((file) =>
  readFileSync(file, 'utf8'),
);

/** Flow and Expo's inlined values need Babel, and so do this project's mocks and spies. */
const NEEDS_BABEL = /^(?!.*node_modules)|node_modules.(@?react-native|expo[\w-]*|jest-expo)[\\/]/;

/** One cache serves both phones: only code that names the platform compiles differently. */
module.exports = {
  createTransformer({ platform }) {
    const babel = babelJest.createTransformer({
      caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    });
    return {
      process: (source, path, options) =>
        (NEEDS_BABEL.test(path) ? babel : esbuild).process(source, path, options),
      getCacheKey: (source, path) =>
        createHash('sha1')
          .update([...SETTINGS, path, source, source.includes('EXPO_OS') && platform].join())
          .digest('hex'),
    };
  },
};
