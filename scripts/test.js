const { ensureChromium } = require('./chromium');
const { installIfMissing, run } = require('./run');

installIfMissing();
ensureChromium();
for (const script of [
  'lint',
  'format:check',
  'typecheck',
  'test:quick',
  'build:web',
  'test:browser',
]) {
  run('npm', ['run', script]);
}
