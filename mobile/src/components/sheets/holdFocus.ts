const TAB_STOPS =
  ':is(a[href], button, input, textarea, [tabindex]):not(:disabled, [tabindex="-1"])';

/** Keeps a browser's keyboard inside `dialog`. The returned function hands it back. */
export function holdFocus(dialog: HTMLElement, onEscape: () => void): () => void {
  const opener = document.activeElement;

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape' && !event.isComposing) onEscape();
    if (event.key !== 'Tab') return;
    event.preventDefault();
    const stops = Array.from(dialog.querySelectorAll<HTMLElement>(TAB_STOPS));
    if (event.shiftKey) stops.reverse();
    const current = stops.findIndex((stop) => stop === document.activeElement);
    stops[(current + 1) % stops.length]?.focus();
  }

  // Text fields stop key events from bubbling, so they are caught on the way down.
  document.addEventListener('keydown', onKeyDown, { capture: true });
  dialog.focus({ preventScroll: true });

  return () => {
    document.removeEventListener('keydown', onKeyDown, { capture: true });
    const focused = document.activeElement;
    const movedOn = focused !== document.body && !dialog.contains(focused);
    if (!movedOn && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    // It stays on the page while it slides away.
    dialog.inert = true;
    dialog.ariaHidden = 'true';
  };
}
