import { getColorName } from './colorName';

test('getColorName prefers the yarn name', () => {
  expect(getColorName({ hex: '#B3261E', yarnName: 'Madder 8/2' })).toBe('Madder 8/2');
});

test.each([
  ['#1F3A5F', 'Navy'],
  ['#000000', 'Black'],
  ['#EFE7CF', 'Cream'],
  ['#3F6B3A', 'Forest green'],
  ['#E5B449', 'Gold'],
])('getColorName returns the nearest name for %s', (hex, expectedName) => {
  expect(getColorName({ hex })).toBe(expectedName);
});
