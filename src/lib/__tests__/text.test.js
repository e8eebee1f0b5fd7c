import { characterCount, exceeds, passagesOf } from '../text';

test('lengths count code points', () => {
  expect(characterCount('a😀é\uD83D')).toBe(4);
  expect([exceeds('😀😀', 2), exceeds('😀😀a', 2), exceeds('abc', 2)]).toEqual([false, true, true]);
});

test('each paragraph runs in the direction of its first letter', () => {
  expect(passagesOf('A hard day\nand night\nהיום היה קשה!\n\n3 مرات\n۳ times')).toEqual([
    { text: 'A hard day\nand night', direction: 'ltr' },
    { text: 'היום היה קשה!\n\n3 مرات', direction: 'rtl' },
    { text: '۳ times', direction: 'ltr' },
  ]);
});
