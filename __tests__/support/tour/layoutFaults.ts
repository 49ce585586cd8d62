/* eslint-env browser */

/** Runs in the page. Lists what sticks out sideways, or is too small for a thumb. */
export function findLayoutFaults() {
  const SMALLEST_TARGET = 44;
  const CONTROLS =
    'button, input, textarea, [role=button], [role=tab], [role=checkbox], [role=radio], [role=switch]';

  const nameOf = element =>
    (element.ariaLabel || element.textContent).slice(0, 40);
  const holdsText = element =>
    [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE);

  function sticksOut(element) {
    const {left, right} = element.getBoundingClientRect();
    for (let box = element.parentElement; box; box = box.parentElement) {
      const {overflowX, textOverflow} = getComputedStyle(box);
      if (/auto|scroll/.test(overflowX) || textOverflow === 'ellipsis') {
        return false;
      }
      const edges = box.getBoundingClientRect();
      const isOutside = left < edges.left - 1 || right > edges.right + 1;
      if (overflowX === 'hidden' && isOutside) {
        return true;
      }
    }
    return false;
  }

  const faults = [];
  for (const element of document.querySelectorAll('#root *')) {
    const isControl = element.matches(CONTROLS);
    if (
      !(isControl || holdsText(element)) ||
      element.closest('[aria-hidden=true]') ||
      !element.checkVisibility({visibilityProperty: true})
    ) {
      continue;
    }
    if (sticksOut(element)) {
      faults.push(`“${nameOf(element)}” sticks out`);
    }
    const {offsetWidth: width, offsetHeight: height} = element;
    // These are lines of text. The sheet that one opens has buttons to change the line.
    const isDiffLine = element.dataset.testid === 'diff-line';
    if (isControl && !isDiffLine && Math.min(width, height) < SMALLEST_TARGET) {
      faults.push(`“${nameOf(element)}” is ${width} × ${height}`);
    }
  }
  return faults;
}
