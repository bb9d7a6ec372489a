import { execFileSync } from 'node:child_process';

/** Runs in the page. Describes each text that leaves its row, overlaps another or leaves the body. */
function listLayoutFaults() {
  const faults = [];
  for (const content of document.querySelectorAll('.content')) {
    const { bottom } = content.lastElementChild.getBoundingClientRect();
    if (bottom > content.getBoundingClientRect().bottom) faults.push('Body overflows');
  }
  for (const row of document.querySelectorAll('.row, .title, .heading, .totals, .signatures')) {
    const bounds = row.getBoundingClientRect();
    const walker = document.createTreeWalker(row, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    const previousBoxes = [];
    while (walker.nextNode()) {
      range.selectNode(walker.currentNode);
      const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
      for (const { left, right, top, bottom } of boxes) {
        const isOutside = right > bounds.right + 0.5 || bottom > bounds.bottom;
        const isOverlapping = previousBoxes.some(
          (box) => Math.abs(box.top - top) < 7 && box.right > left + 0.5,
        );
        if (isOutside || isOverlapping) faults.push(walker.currentNode.textContent);
      }
      previousBoxes.push(...boxes);
    }
  }
  return faults;
}

export async function printPdf(browser, html) {
  const page = await browser.newPage();
  await page.setContent(html, { timeout: 0 });
  const layoutFaults = await page.evaluate(listLayoutFaults);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: pdf,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  // pdftotext ends each page with a form feed.
  return { pdf, text, layoutFaults, pageTexts: text.split('\f').slice(0, -1) };
}
