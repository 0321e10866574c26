/** Runs in the page: lists the texts and buttons that extend past a side of the viewport. */
export function listOverflowingElements(): string[] {
  function isInHorizontalScrollView(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScrollView(element.parentElement))
    );
  }

  return [...document.querySelectorAll('[dir="auto"], [role="button"]')]
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    })
    .filter(element => !element.closest('[aria-hidden="true"], [role="img"]'))
    .filter(element => !isInHorizontalScrollView(element))
    .map(element => element.ariaLabel ?? element.textContent ?? '');
}
