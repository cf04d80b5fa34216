import { getKeyStepDirection } from '@/domain/tracking/keyBindings';
import type { KeyEventSource } from '@/services/services';

export const browserKeyEventSource: KeyEventSource = {
  subscribe(listener) {
    function handleKeyEvent(event: KeyboardEvent): void {
      if (event.target instanceof HTMLInputElement || !getKeyStepDirection(event.code)) return;
      // Otherwise Space and Enter would also press the focused button.
      event.preventDefault();
      event.stopPropagation();
      if (event.type === 'keydown') listener({ code: event.code, isRepeat: event.repeat });
    }

    const abortController = new AbortController();
    const options = { capture: true, signal: abortController.signal };
    window.addEventListener('keydown', handleKeyEvent, options);
    window.addEventListener('keyup', handleKeyEvent, options);
    return () => abortController.abort();
  },
};
