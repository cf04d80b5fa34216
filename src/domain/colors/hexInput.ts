const HEX_INPUT_PATTERN = /^#?[0-9A-Fa-f]{6}$/;
const INCOMPLETE_HEX_INPUT_PATTERN = /^#?[0-9A-Fa-f]{0,5}$/;

/** Returns uppercase `#RRGGBB`, or null if `text` is not six hex digits with an optional `#`. */
export function parseHexInput(text: string): string | null {
  return HEX_INPUT_PATTERN.test(text) ? `#${text.slice(-6).toUpperCase()}` : null;
}

/** True if appending hex digits to `text` can make it valid. */
export function isIncompleteHexInput(text: string): boolean {
  return INCOMPLETE_HEX_INPUT_PATTERN.test(text);
}
