const { execFileSync } = require('node:child_process');

// In a process of its own: ESLint loads its settings in a way that Jest does not allow.
const LINT = `
  const eslint = new (require('eslint').ESLint)();
  const lint = ([filePath, code]) => eslint.lintText(code, { filePath });
  Promise.all(Object.entries(JSON.parse(process.argv[1])).map(lint)).then((results) =>
    console.log(JSON.stringify(results.map(([{ messages }]) => messages.map(({ ruleId }) => ruleId)))));`;

const brokenRules = (files) =>
  JSON.parse(execFileSync(process.execPath, ['--eval', LINT, JSON.stringify(files)]));

test('the linter holds the import directions', () => {
  expect(
    brokenRules({
      'src/screens/Probe.ts': "export * from '../data/db/connection';",
      'src/domain/probe.ts':
        "export * from '../store/attempt'; export { memo } from 'react'; export const now = Date.now();",
    }),
  ).toEqual([
    ['import/no-restricted-paths'],
    ['import/no-restricted-paths', 'no-restricted-imports', 'no-restricted-properties'],
  ]);
});
