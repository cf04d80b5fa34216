import { sanitizeError } from '@/domain/sanitizeError';

import type { Services } from './services';

/** Sends the type and stack frames of `error` to the crash reporter. Never throws. */
export function reportError({ crashReporter }: Pick<Services, 'crashReporter'>, error: unknown): void {
  try {
    crashReporter.record(sanitizeError(error));
  } catch {
    // A reporter failure must not affect the caller, and there is no second reporter to notify.
  }
}
