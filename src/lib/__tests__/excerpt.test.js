import { excerptOf } from '../excerpt';

test.each([
  ['Slept badly.', 'Slept badly.'],
  ['Slept badly and woke', 'Slept badly and woke'],
  ['Slept badly and woke early', 'Slept badly and woke…'],
  ['Slept very badly, afterwards better', 'Slept very badly…'],
  ['\n  One\n\nTwo  ', 'One\nTwo'],
  ['One\nTwo.\nThree', 'One\nTwo…'],
  ['😀'.repeat(30), `${'😀'.repeat(21)}…`],
])('%j is listed as %j', (text, excerpt) => expect(excerptOf(text, 20)).toBe(excerpt));
