import canvasStrings from '@/locales/en/canvas.json';

const GRID_SELECTOR = `[aria-label="${canvasStrings.gridLabel}"]`;

/**
 * Stops the browser from deriving its own gestures from a touch on the Editor's grid. A header tap's click
 * would land on the backdrop of the sheet that the tap opened and close it, and a fast stroke would start
 * an invisible fling that swallows the next tap on a button.
 */
export function preventGridTouchDefaults(): void {
  window.addEventListener(
    'touchstart',
    (event) => {
      if (event.cancelable && event.target instanceof Element && event.target.closest(GRID_SELECTOR))
        event.preventDefault();
    },
    { capture: true, passive: false },
  );
}
