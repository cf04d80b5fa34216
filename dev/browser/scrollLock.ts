/** react-native-web gives these two styles to a ScrollView whose `scrollEnabled` is false. */
function isInLockedScrollView(target: EventTarget | null): boolean {
  for (let element = target instanceof Element ? target : null; element; element = element.parentElement) {
    const { overflowY, touchAction } = getComputedStyle(element);
    // A gesture detector sets `touch-action` inline; a ScrollView sets it through a class.
    if (overflowY === 'hidden' && touchAction === 'none' && !element.matches('[style*="touch-action"]'))
      return true;
  }
  return false;
}

/**
 * On a phone, an active drag cancels the scroll and the press under it. A browser decides both when the
 * touch starts, so it would cancel the drag at the first move and click on release.
 */
export function installScrollLock(): void {
  let isClickSuppressed = false;

  function preventWhileLocked(event: Event): void {
    if (event.cancelable && isInLockedScrollView(event.target)) event.preventDefault();
  }

  document.addEventListener('touchmove', preventWhileLocked, { passive: false });
  document.addEventListener('touchend', preventWhileLocked);
  document.addEventListener('dragstart', (event) => event.preventDefault());
  document.addEventListener(
    'pointerup',
    (event) => {
      isClickSuppressed = isInLockedScrollView(event.target);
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
