import { isIncompleteHexInput, parseHexInput } from './hexInput';

test.each(['#1A2B3C', '1A2B3C', '#1a2b3c'])('parseHexInput normalizes %j', (text) => {
  expect(parseHexInput(text)).toBe('#1A2B3C');
});

test.each(['#12GG34', '', '#', '#ABC', '#1A2B3C4D', '##1A2B3C', ' #1A2B3C', '1A2B3C\n', 'maroon'])(
  'parseHexInput rejects %j',
  (text) => {
    expect(parseHexInput(text)).toBeNull();
  },
);

test.each([
  ['', true],
  ['#1a2', true],
  ['#12G', false],
  ['#1A2B3C', false],
  ['#1A2B3C4', false],
])('isIncompleteHexInput of %j is %s', (text, expected) => {
  expect(isIncompleteHexInput(text)).toBe(expected);
});
