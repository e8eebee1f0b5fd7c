const { spawnSync } = require('node:child_process');

function brokenRules(file, code) {
  const eslint = [
    'node_modules/eslint/bin/eslint.js',
    '--stdin',
    '--stdin-filename',
    file,
    '--format',
    'json',
  ];
  const { stdout } = spawnSync(process.execPath, eslint, { input: code, encoding: 'utf8' });
  return JSON.parse(stdout)[0].messages.map((message) => message.ruleId);
}

test('the linter holds the import directions', () => {
  expect(brokenRules('src/screens/Probe.ts', "export * from '../data/db/connection';")).toEqual([
    'import/no-restricted-paths',
  ]);
  expect(
    brokenRules(
      'src/domain/probe.ts',
      "export * from '../store/attempt'; export { memo } from 'react'; export const now = Date.now();",
    ),
  ).toEqual(['import/no-restricted-paths', 'no-restricted-imports', 'no-restricted-properties']);
});
