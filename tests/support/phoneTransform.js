const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const babelJest = require('babel-jest').default;

const SETTINGS = ['babel.config.js', 'package.json'].map((file) => readFileSync(file, 'utf8'));

/** Babel, with one cache for both phones: only code that names the platform compiles differently. */
module.exports = {
  createTransformer({ platform }) {
    const caller = { name: 'metro', bundler: 'jest', platform };
    return {
      process: babelJest.createTransformer({ caller }).process,
      getCacheKey: (source, path) =>
        createHash('sha1')
          .update([...SETTINGS, path, source, source.includes('EXPO_OS') && platform].join())
          .digest('hex'),
    };
  },
};
