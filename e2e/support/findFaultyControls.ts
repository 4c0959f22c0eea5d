/** Runs in the page. Describes each visible control that has no name or is smaller than 44 pt. */
export function findFaultyControls(): string[] {
  const MIN_TARGET_SIZE = 44;
  const controls = document.querySelectorAll<HTMLElement>(
    'button, input, textarea, [role=button], [role=radio], [role=tab]',
  );
  return [...controls].flatMap((control) => {
    const name = control.getAttribute('aria-label') ?? control.innerText.trim();
    const { offsetWidth: width, offsetHeight: height } = control;
    // The browser's back button stands in for the system's own.
    if (!control.checkVisibility() || /back$/.test(name)) return [];
    const isFaulty = name === '' || Math.min(width, height) < MIN_TARGET_SIZE;
    return isFaulty ? `"${name}" is ${width}×${height}` : [];
  });
}
