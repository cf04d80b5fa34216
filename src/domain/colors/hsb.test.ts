import { convertHexToHsb, convertHsbToHex } from './hsb';

test.each([
  [0, 100, 100, '#FF0000'],
  [360, 100, 100, '#FF0000'],
  [120, 100, 50, '#008000'],
  [210, 50, 80, '#6699CC'],
  [210, 0, 100, '#FFFFFF'],
  [210, 50, 0, '#000000'],
])('convertHsbToHex converts %d, %d, %d to %s', (hue, saturation, brightness, hex) => {
  expect(convertHsbToHex({ hue, saturation, brightness })).toBe(hex);
});

test.each([
  ['#B3261E', { hue: 3, saturation: 83, brightness: 70 }],
  ['#808080', { hue: 210, saturation: 0, brightness: 50 }],
  ['#000000', { hue: 210, saturation: 40, brightness: 0 }],
])('convertHexToHsb takes only the channels that %s lacks from the previous color', (hex, expected) => {
  expect(convertHexToHsb(hex, { hue: 210, saturation: 40, brightness: 80 })).toEqual(expected);
});
