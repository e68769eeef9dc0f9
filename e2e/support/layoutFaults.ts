/** Runs in the page. Lists words that leave the window or are broken across lines. */
export function listLayoutFaults(): string[] {
  // Japanese may break between any two characters, and any text after a hyphen or a slash.
  const wordPattern = /[\p{Script=Latin}\p{Script=Cyrillic}\d]+/gu;
  const faults: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (node.parentElement?.closest('[aria-hidden="true"]')) continue;
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(wordPattern)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()];
      if (new Set(boxes.map((box) => box.top)).size > 1) faults.push(`broken: ${word}`);
      if (boxes.some((box) => box.left < 0 || box.right > innerWidth))
        faults.push(`outside: ${word}`);
    }
  }
  return faults;
}
