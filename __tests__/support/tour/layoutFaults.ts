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
    // Lines of text get WCAG's minimum. The sheet that one opens has buttons to change the line.
    const smallest =
      element.dataset.testid === 'diff-line' ? 24 : SMALLEST_TARGET;
    if (isControl && Math.min(width, height) < smallest) {
      faults.push(`“${nameOf(element)}” is ${width} × ${height}`);
    }
  }
  return faults;
}
