const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { availableParallelism } = require('node:os');
const { installIfMissing, ROOT } = require('./run');

const HALF_THE_CORES = Math.ceil(availableParallelism() / 2);

/** The lanes run side by side, and each runs its scripts in order. */
const LANES = [
  [`build:web -- --max-workers=${HALF_THE_CORES}`, 'test:browser'],
  [`test:quick -- --maxWorkers=${HALF_THE_CORES}`],
];

// Babel and React make much short-lived garbage. More room for it takes an eighth off Jest's time.
const NODE_OPTIONS = `--max-semi-space-size=128 ${process.env.NODE_OPTIONS ?? ''}`;

/** Prints the script's output in one piece, once it has ended. */
async function passes(script) {
  const started = Date.now();
  const child = spawn(`npm run ${script}`, {
    cwd: ROOT,
    shell: true,
    env: { ...process.env, NODE_OPTIONS },
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (part) => output.push(part));
  const [status] = await once(child, 'close');
  const seconds = Math.round((Date.now() - started) / 1000);
  console.log(
    `${Buffer.concat(output)}\n${script} ${status === 0 ? 'passed' : 'FAILED'} in ${seconds} s`,
  );
  return status === 0;
}

async function firstFailure(scripts) {
  for (const script of scripts) if (!(await passes(script))) return script;
  return null;
}

async function main() {
  installIfMissing();
  console.log(`Running ${LANES.flat().join(', ')}. Each prints its output when it ends.`);
  const failures = (await Promise.all(LANES.map(firstFailure))).filter(Boolean);
  console.log(failures.length > 0 ? `\nFailed: ${failures.join(', ')}` : '\nAll passed.');
  process.exitCode = failures.length > 0 ? 1 : 0;
}

main();
