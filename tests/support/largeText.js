/**
 * Runs in the page. Doubles the text as a phone's largest setting does, and lists what then overlaps,
 * spills or breaks inside a word. `window.restoreTextSize()` undoes it.
 */
function faultsAtDoubleSize() {
  const isInView = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[inert], [role=tablist], [aria-hidden=true]');
  const texts = [...document.querySelectorAll('#root :is([dir=auto], [dir=auto] span)')].filter(
    isInView,
  );
  const before = texts.map((text) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    return { fontSize, lineHeight, inline: text.style.cssText };
  });
  const double = (size) => size.replace(/[\d.]+/, (px) => px * 2);
  texts.forEach(({ style }, index) => {
    style.fontSize = double(before[index].fontSize);
    style.lineHeight = double(before[index].lineHeight);
  });
  window.restoreTextSize = () =>
    texts.forEach(({ style }, index) => (style.cssText = before[index].inline));

  const scrollerOf = (element) =>
    !element || getComputedStyle(element).overflowY === 'auto'
      ? element
      : scrollerOf(element.parentElement);
  const boxes = texts
    .filter((text) => text.matches('[dir=auto]') && text.textContent.trim())
    .map((text) => ({ text, box: text.getBoundingClientRect(), scroller: scrollerOf(text) }));
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
  const misplaced = boxes.filter(
    ({ text, box, scroller }, index) =>
      box.left < 0 ||
      box.right > innerWidth ||
      text.scrollWidth > text.clientWidth + 1 ||
      boxes
        .slice(index + 1)
        .some((other) => other.scroller === scroller && overlap(box, other.box)),
  );

  const nodes = texts.flatMap((text) => [...text.childNodes]).filter((node) => node.data);
  const broken = nodes.flatMap((node) =>
    // A word of more than 15 letters fits no line at this size.
    [...node.data.matchAll(/(?<![^\s-])[^\s-]{2,15}(?![^\s-])/g)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1 ? word : [];
    }),
  );
  return [
    ...misplaced.map(({ text }) => `misplaced: ${text.textContent.slice(0, 40)}`),
    ...broken.map((word) => `broken: ${word}`),
  ];
}

module.exports = { faultsAtDoubleSize };
