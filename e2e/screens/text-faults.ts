/**
 * Runs in the page. Finds words that are broken across lines, cut short or pushed off the screen. Names that members
 * and staff wrote may be cut short, so only the app's own `phrases` count for that.
 */
export function textFaults(phrases) {
  const words = new Intl.Segmenter(document.documentElement.lang, { granularity: 'word' });
  const breaksAnywhere = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}_@]|^\w+\.[a-z]/u;

  function boxesOf(node, { index, segment }) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + segment.length);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  const isBroken = ({ word, boxes: [first, ...rest] }) =>
    !breaksAnywhere.test(word) && rest.some(({ top }) => top > first.top + first.height / 2);

  /** Whether the text reaches past the side of anything that holds it, short of a strip that scrolls sideways. */
  function spills(boxes, holder) {
    if (!holder) return false;
    const { overflowX, position } = getComputedStyle(holder);
    if (overflowX === 'auto') return false;
    const { left, right, width } = holder.getBoundingClientRect();
    if (width > 0 && boxes.some((box) => box.left < left - 1 || box.right > right + 1)) return true;
    return position !== 'absolute' && spills(boxes, holder.parentElement);
  }

  function faultsOf(node) {
    const block = node.parentElement.closest('div, h1, h2');
    if (!block?.checkVisibility() || !node.data.trim()) return [];
    const drawn = [...words.segment(node.data)]
      .filter(({ isWordLike }) => isWordLike)
      .map((part) => ({ word: part.segment, boxes: boxesOf(node, part) }));
    const boxes = drawn.flatMap((word) => word.boxes);
    const isClamped = getComputedStyle(block).overflowX !== 'visible';
    const isCut = block.scrollWidth > block.clientWidth || block.scrollHeight > block.clientHeight + 8;
    return [
      ...drawn.filter(isBroken).map(({ word }) => `"${word}" is broken`),
      isClamped && isCut && phrases.includes(block.textContent) && `"${node.data}" is cut short`,
      !isClamped && spills(boxes, block) && `"${node.data}" overflows`,
      /\{\{|undefined|NaN|\b(common|errors|orders|catalog)\.[a-z]/.test(node.data) && `"${node.data}" is unworded`,
    ].filter(Boolean);
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const faults = [];
  while (texts.nextNode()) {
    if (!texts.currentNode.parentElement.closest('svg, noscript, script, textarea'))
      faults.push(...faultsOf(texts.currentNode));
  }
  return [...new Set(faults)];
}
