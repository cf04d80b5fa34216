import { sanitizeError } from './sanitizeError';

function createError(message) {
  const error = new RangeError(message);
  error.stack = `RangeError: ${message}\n    at writeFile (index.bundle:1:200)\n    at saveChart (index.bundle:1:900)`;
  return error;
}

const EXPECTED_STACK =
  'RangeError\n    at writeFile (index.bundle:1:200)\n    at saveChart (index.bundle:1:900)';

test('sanitizeError replaces the message with the error type', () => {
  expect(sanitizeError(createError('cannot write Fern.png')).message).toBe('RangeError');
});

test('sanitizeError keeps only the stack frames of the stack', () => {
  expect(sanitizeError(createError('cannot write Fern.png')).stack).toBe(EXPECTED_STACK);
});

test('sanitizeError drops a message line that has the form of a stack frame', () => {
  expect(sanitizeError(createError('cannot write\n    at Fern.png')).stack).toBe(EXPECTED_STACK);
});

test('sanitizeError drops the cause', () => {
  expect(sanitizeError(new Error('outer', { cause: 'Fern' })).cause).toBeUndefined();
});

test('sanitizeError drops a thrown value that is not an Error', () => {
  expect(sanitizeError('Fern').message).toBe('Error');
});
