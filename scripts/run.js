const { spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const ROOT = path.join(__dirname, '..');

// Only Expo Go needs Expo's servers, so the other commands work with no internet once installed.
const ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command in the project's folder, and ends this process if it fails. */
function run(command, args, options = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...ENV, ...process.env },
    shell: process.platform === 'win32',
    ...options,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

function installIfMissing() {
  // npm writes this file last, so an interrupted install counts as missing.
  if (existsSync(path.join(ROOT, 'node_modules/.package-lock.json'))) return;
  const hasLockfile = existsSync(path.join(ROOT, 'package-lock.json'));
  run('npm', [hasLockfile ? 'ci' : 'install', '--include=dev']);
}

module.exports = { ROOT, run, installIfMissing };

// `node scripts/run.js [--online] <tool> [args]` runs one of the project's tools, installing first
// if need be. Offline, the Expo CLI hides its sign-in, which Expo Go on an iPhone asks for.
if (require.main === module) {
  const isOnline = process.argv[2] === '--online';
  installIfMissing();
  if (isOnline) delete ENV.EXPO_OFFLINE;
  run('npx', process.argv.slice(isOnline ? 3 : 2));
}
