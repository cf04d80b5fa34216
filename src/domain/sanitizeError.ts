const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * Returns an error that holds only the type and the stack frames of `error`. The message is dropped
 * because file system and validation messages can contain item names or chart contents.
 */
export function sanitizeError(error: unknown): Error {
  const source = error instanceof Error ? error : new Error();
  // The stack begins with the message, and a line of the message can match STACK_FRAME_PATTERN.
  const stackFrames = (source.stack ?? '')
    .replace(source.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));

  const sanitizedError = new Error(source.name);
  sanitizedError.name = source.name;
  sanitizedError.stack = [source.name, ...stackFrames].join('\n');
  return sanitizedError;
}
