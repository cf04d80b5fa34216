import fc from 'fast-check';

import { sanitizeFileName } from './fileName';

test.each([
  ['Sámi bånd 🧶', 'Sámi bånd 🧶'],
  ['Hearts [v2] / 50%', 'Hearts (v2) 50%'],
  ['../x', 'x'],
  ['..\\..\\x', 'x'],
  ['.hidden', 'hidden'],
  ['Why? A|B: "C"', 'Why A B C'],
  ['two\nlines', 'two lines'],
  ['chart\u202Egnp', 'chart gnp'],
  ['etc...', 'etc'],
  ['con', 'con_'],
  ['///', 'Untitled'],
])('sanitizeFileName(%j) is %j', (name, expectedFileName) => {
  expect(sanitizeFileName(name)).toBe(expectedFileName);
});

test('80 emoji are cut to 200 bytes, between characters', () => {
  expect(sanitizeFileName('🧶'.repeat(80))).toBe('🧶'.repeat(50));
});

test('any text becomes one visible path segment that can be encoded in a URI', () => {
  const character = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom(...'./\\[]| ', '\uD83E'),
  );

  fc.assert(
    fc.property(fc.string({ unit: character }), (name) => {
      expect(decodeURIComponent(encodeURIComponent(sanitizeFileName(name)))).toMatch(/^(?!\.)[^/\\[\]|]+$/);
    }),
  );
});
