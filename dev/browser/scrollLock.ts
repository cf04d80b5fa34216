/** react-native-web sets `overflow: hidden` and `touch-action: none` while `scrollEnabled` is false. */
function isLockedScrollView(element: Element): boolean {
  const { overflowY, touchAction } = getComputedStyle(element);
  if (overflowY !== 'hidden') return false;
  // A gesture detector overrides `touch-action` inline, with `auto` only when its child is a scroll view.
  return touchAction === (element.matches('[style*="touch-action"]') ? 'auto' : 'none');
}

function isInLockedScrollView(event: Event): boolean {
  // Reading computed styles would cost 0.5 ms per paint move.
  if (event.target instanceof HTMLCanvasElement) return false;
  return event.composedPath().some((target) => target instanceof Element && isLockedScrollView(target));
}

/**
 * On a phone, an active drag cancels the scroll and the press under it. A browser decides both when the
 * touch starts, so it would cancel the drag at the first move and click on release.
 */
export function installScrollLock(): void {
  let isClickSuppressed = false;

  function preventWhileLocked(event: Event): void {
    if (event.cancelable && isInLockedScrollView(event)) event.preventDefault();
  }

  document.addEventListener('touchmove', preventWhileLocked, { passive: false });
  document.addEventListener('touchend', preventWhileLocked);
  document.addEventListener('dragstart', (event) => event.preventDefault());
  document.addEventListener(
    'pointerup',
    (event) => {
      isClickSuppressed = isInLockedScrollView(event);
    },
    { capture: true },
  );
  document.addEventListener(
    'click',
    (event) => {
      const isKeyboardClick = event.detail === 0;
      if (isClickSuppressed && !isKeyboardClick) event.stopPropagation();
    },
    { capture: true },
  );
}
