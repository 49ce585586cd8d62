const lifted = () => document.querySelector('[data-testid^=lifted-]');

function passToBoard(event: PointerEvent) {
  const board = lifted()?.parentElement;
  if (board && !event.composedPath().includes(board)) {
    board.dispatchEvent(new PointerEvent(event.type, event));
  }
}

/**
 * On a device, a hold that lifts something or opens a sheet owns the rest of its
 * touch. A browser would go on to scroll with it, or click what just opened.
 */
export function keepHeldTouches(): void {
  function claim(event: Event) {
    const isCovered = (event.target as Element).closest('[inert]') !== null;
    if (event.cancelable && (isCovered || lifted())) {
      event.preventDefault();
    }
  }

  // A touch stays with its first target, even once that has left the page.
  window.addEventListener(
    'touchstart',
    ({target}) => {
      target?.addEventListener('touchmove', claim, {passive: false});
      target?.addEventListener('touchend', claim);
    },
    {passive: false},
  );

  // A pointer doesn't, so the board would lose it over a toast or the rail.
  window.addEventListener('pointermove', passToBoard);
  window.addEventListener('pointerup', passToBoard);
}
