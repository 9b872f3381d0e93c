/**
 * Runs in the page. Enlarges text as a phone's system setting would, which a browser has no way to
 * do: each text's own limit is read from its React props. A scale of 1 puts everything back.
 */
export default function scaleText(scale) {
  function limitOf(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey]?.return;
    for (; fiber && !fiber.stateNode; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  document.getElementById('scaled-text')?.remove();
  if (scale === 1) return;
  const rules = [...document.querySelectorAll('[dir=auto]')].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = Math.min(scale, limitOf(element));
    element.setAttribute('data-scaled', index);
    return `[data-scaled="${index}"] {
      font-size: calc(${fontSize} * ${factor}) !important;
      line-height: calc(${lineHeight} * ${factor}) !important;
    }`;
  });
  document.head.insertAdjacentHTML(
    'beforeend',
    `<style id="scaled-text">${rules.join('')}</style>`,
  );
}
