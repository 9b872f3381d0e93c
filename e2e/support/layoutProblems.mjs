/**
 * Runs in the page. Lists text that is clipped or overlaps, sideways scrolling, and small targets.
 */
export default function layoutProblems() {
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], [data-testid=toast]');
  const elements = [...root.querySelectorAll('*')].filter(isShown);
  const nameOf = (element) => element.dataset.testid ?? element.textContent.slice(0, 30);
  const scrolls = (element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
  const scrollerOf = (element) =>
    elements.findLast((other) => other.contains(element) && scrolls(other));

  const texts = elements
    .filter((element) => [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE))
    .map((element) => ({
      element,
      box: element.getBoundingClientRect(),
      scroller: scrollerOf(element),
    }));

  const isCut = ({ element, box }) => {
    const parent = (element.ownerSVGElement ?? element.parentElement).getBoundingClientRect();
    return (
      box.left < Math.max(0, parent.left) - 1 ||
      box.right > Math.min(window.innerWidth, parent.right) + 1 ||
      box.bottom > parent.bottom + 1 ||
      (element instanceof HTMLElement &&
        element.scrollWidth > element.clientWidth + 1 &&
        getComputedStyle(element).textOverflow !== 'ellipsis')
    );
  };

  const isSplitNumber = ({ element }) => {
    const digits = new Range();
    digits.selectNodeContents(element);
    return /^[−+]?\d+$/.test(element.textContent) && digits.getClientRects().length > 1;
  };

  const overlap = ({ box: a }, { box: b }) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;

  const isSmallTarget = (element) => {
    const { width, height } = element.getBoundingClientRect();
    return (
      element.matches(
        'button, input, [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider]',
      ) && Math.min(width, height) < 43.99
    );
  };

  return [
    ...texts.filter(isCut).map(({ element }) => `clipped: ${nameOf(element)}`),
    ...texts.filter(isSplitNumber).map(({ element }) => `wrapped: ${nameOf(element)}`),
    ...texts.flatMap((text, index) =>
      texts
        .slice(index + 1)
        .filter(
          (other) =>
            other.scroller === text.scroller &&
            !text.element.contains(other.element) &&
            overlap(text, other),
        )
        .map((other) => `overlap: ${nameOf(text.element)} / ${nameOf(other.element)}`),
    ),
    ...elements
      .filter((element) => scrolls(element) && element.scrollWidth > element.clientWidth)
      .map((element) => `scrolls sideways: ${nameOf(element)}`),
    ...elements.filter(isSmallTarget).map((element) => `small target: ${nameOf(element)}`),
  ];
}
